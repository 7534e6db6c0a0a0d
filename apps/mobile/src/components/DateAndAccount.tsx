import { CASH } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { accountName, formatDate } from "@shg/translations";
import type { AccountId, IsoDate } from "@shg/types";
import { type ReactNode, useState } from "react";
import { useTranslation } from "../i18n";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { AccountInput } from "./fields/AccountField";
import { DateInput } from "./fields/DateField";

interface Props {
    date: IsoDate;
    account: AccountId;
    onChange: (change: { date: IsoDate } | { account: AccountId }) => void;
    /** Of the dialog in which they are changed. */
    title: string;
    dateHint?: string;
    /** In the dialog, such as a button for a likely date. */
    belowDate?: ReactNode;
    testID?: string;
}

/** The date and account of many payments in one line, since today and cash are nearly always right. */
export function DateAndAccount({ date, account, onChange, title, dateHint, belowDate, testID }: Props) {
    const { t } = useTranslation();
    const today = useToday();
    const [isOpen, setOpen] = useState(false);
    const start = useBooks((books) => books.group.booksStartDate);
    const where = useBooks(
        (books) => (account === CASH ? t("common.cash") : accountName(t, account, books)),
        [t, account]
    );
    const when = date === today ? `${t("common.today")}, ${formatDate(t, date)}` : formatDate(t, date);
    const close = () => setOpen(false);

    return (
        <>
            <Button
                mode="text"
                icon="calendar-edit"
                label={`${when} · ${where}`}
                testID={testID}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <Dialog
                    title={title}
                    onDismiss={close}
                    actions={<Button icon="check" label={t("common.done")} onPress={close} />}
                >
                    <DateInput
                        label={t("common.date")}
                        hint={dateHint}
                        min={start}
                        value={date}
                        onChange={(picked) => picked && onChange({ date: picked })}
                    />
                    {belowDate}
                    <AccountInput
                        label={t("common.account")}
                        value={account}
                        onChange={(picked) => onChange({ account: picked })}
                    />
                </Dialog>
            )}
        </>
    );
}
