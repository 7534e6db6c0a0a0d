import { meetingDateIn, monthOf } from "@shg/core";
import { useToday } from "@shg/redux";
import { formatDate, formatDay } from "@shg/translations";
import type { IsoMonth } from "@shg/types";
import { memo } from "react";
import { Button } from "../../components/Button";
import { DateAndAccount } from "../../components/DateAndAccount";
import { useTranslation } from "../../i18n";
import { useSheetDraft, useSheetEditor } from "./sheet-drafts";

export const PaymentDetails = memo(function PaymentDetails({ month }: { month: IsoMonth }) {
    const { t } = useTranslation();
    const { change } = useSheetEditor(month);
    const { date, account, meetingDate, start } = useSheetDraft(
        month,
        (sheet) => ({ date: sheet.date, account: sheet.account }),
        (details, { group }) => ({ ...details, meetingDate: meetingDateIn(group, month), start: group.booksStartDate })
    );
    const today = useToday();
    // Offered and never assumed, since an old month's saving is often really paid today.
    const offer = date !== meetingDate && start <= meetingDate && meetingDate <= today && (
        <Button
            mode="outlined"
            icon="calendar-check"
            label={t("savings.when.atMeeting", { date: formatDay(t, meetingDate) })}
            onPress={() => change({ date: meetingDate })}
        />
    );
    return (
        <>
            <DateAndAccount
                testID="sheet-details"
                title={t("savings.when.title")}
                dateHint={t("savings.when.hint", { date: formatDate(t, meetingDate) })}
                date={date}
                account={account}
                onChange={change}
                belowDate={offer}
            />
            {monthOf(date) > month && offer}
        </>
    );
});
