import { CASH, meetingDateIn } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { accountName, formatDate } from "@shg/translations";
import type { IsoMonth } from "@shg/types";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { AccountInput } from "../../components/fields/AccountField";
import { DateInput } from "../../components/fields/DateField";
import { useSheetDraft, useSheetEditor } from "./sheet-drafts";

/** The sheet's date and account in one line, since today and cash are nearly always right. */
export function PaymentDetails({ month }: { month: IsoMonth }) {
    const { t } = useTranslation();
    const today = useToday();
    const [isOpen, setOpen] = useState(false);
    const { change } = useSheetEditor(month);
    const { date, account } = useSheetDraft(month, (draft) => ({ date: draft.date, account: draft.account }));
    const { where, start, meetingDate } = useBooks(
        (books) => ({
            where: account === CASH ? t("common.cash") : accountName(t, account, books),
            start: books.group.booksStartDate,
            meetingDate: meetingDateIn(books.group, month),
        }),
        [t, account, month]
    );
    const when = date === today ? `${t("common.today")}, ${formatDate(t, date)}` : formatDate(t, date);
    const close = () => setOpen(false);

    return (
        <>
            <Button
                mode="text"
                icon="calendar-edit"
                label={`${when} · ${where}`}
                testID="sheet-details"
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <Dialog
                    title={t("savings.when.title")}
                    onDismiss={close}
                    actions={<Button icon="check" label={t("common.done")} onPress={close} />}
                >
                    <DateInput
                        label={t("common.date")}
                        hint={t("savings.when.hint", { date: formatDate(t, meetingDate) })}
                        min={start}
                        value={date}
                        onChange={(picked) => picked && change({ date: picked })}
                    />
                    <AccountInput
                        label={t("common.account")}
                        value={account}
                        onChange={(picked) => change({ account: picked })}
                    />
                </Dialog>
            )}
        </>
    );
}
