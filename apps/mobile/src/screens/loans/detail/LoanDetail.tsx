import { loanHistoryOf, standingOf } from "@shg/core";
import { useBooks, useIsAnyPending, useIsOfficer } from "@shg/redux";
import { useState } from "react";
import { PendingBadge } from "../../../components/PendingBadge";
import { Block } from "../../../components/Block";
import { Button } from "../../../components/Button";
import { List } from "../../../components/List";
import { Screen } from "../../../components/Screen";
import { Subheading } from "../../../components/Subheading";
import { useTranslation } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/types";
import { VoidDialog } from "../../entries/VoidDialog";
import { FailedItemsBanner } from "../../sync/FailedItemsBanner";
import { LeaverNotice } from "../LeaverNotice";
import { ScheduleTable } from "../ScheduleTable";
import { withLoan } from "../with-loan";
import { HistoryRow } from "./HistoryRow";
import { LoanFigures } from "./LoanFigures";
import { LoanTermsRows } from "./LoanTermsRows";
import { useLoanMenu } from "./use-loan-menu";

export const LoanDetail = withLoan<ScreenProps<"LoanDetail">>(function LoanDetail({ navigation, loan, party }) {
    const { t } = useTranslation();
    const isOfficer = useIsOfficer();
    const [isVoiding, setVoiding] = useState(false);
    const standing = useBooks((books, today) => standingOf(books, loan, today), [loan]);
    const history = useBooks((books) => loanHistoryOf(books, loan), [loan]);
    const isPending = useIsAnyPending(history.map(({ id }) => id));
    const isOpen = standing.status !== "closed";
    const menu = useLoanMenu(loan, isOpen, () => setVoiding(true));

    const header = (
        <>
            {isPending && (
                <Block>
                    <PendingBadge />
                </Block>
            )}
            <FailedItemsBanner />
            <LeaverNotice entries={history} />
            <LoanFigures loan={loan} standing={standing} />
            {standing.schedule.length > 0 && <ScheduleTable schedule={standing.schedule} />}
            <LoanTermsRows loan={loan} />
            <Subheading>{t("loans.detail.history")}</Subheading>
        </>
    );
    const repay = isOfficer && isOpen && (
        <Button
            icon="cash-check"
            label={t("loans.repay.action")}
            onPress={() => navigation.navigate("RepaymentForm", { loanId: loan.id })}
        />
    );
    return (
        <Screen body="list" title={party} subtitle={t(`loans.kind.${loan.direction}`)} menu={menu} footer={repay}>
            <List
                items={history}
                rowsInView={2}
                keyOf={({ id }) => id}
                renderItem={(entry) => <HistoryRow entry={entry} />}
                header={header}
            />
            {isVoiding && <VoidDialog target={{ entryId: loan.id }} onClose={() => setVoiding(false)} />}
        </Screen>
    );
});
