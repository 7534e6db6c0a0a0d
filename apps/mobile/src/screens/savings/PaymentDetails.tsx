import { meetingDateIn } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { IsoMonth } from "@shg/types";
import { memo } from "react";
import { DateAndAccount } from "../../components/DateAndAccount";
import { useTranslation } from "../../i18n";
import { useSheetDraft, useSheetEditor } from "./sheet-drafts";

export const PaymentDetails = memo(function PaymentDetails({ month }: { month: IsoMonth }) {
    const { t } = useTranslation();
    const { change } = useSheetEditor(month);
    const { date, account } = useSheetDraft(month, (draft) => ({ date: draft.date, account: draft.account }));
    const meetingDate = useBooks((books) => meetingDateIn(books.group, month), [month]);
    return (
        <DateAndAccount
            testID="sheet-details"
            title={t("savings.when.title")}
            dateHint={t("savings.when.hint", { date: formatDate(t, meetingDate) })}
            date={date}
            account={account}
            onChange={change}
        />
    );
});
