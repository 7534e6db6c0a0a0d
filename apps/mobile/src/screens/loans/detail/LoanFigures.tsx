import { closingAmountOf, formatRupees, type LoanStanding } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { Loan } from "@shg/types";
import { Block } from "../../../components/Block";
import { Hint } from "../../../components/Hint";
import { Notice } from "../../../components/Notice";
import { Tile, Tiles } from "../../../components/Tiles";
import { useTranslation } from "../../../i18n";
import { lateText } from "../words";

export function LoanFigures({ loan, standing }: { loan: Loan; standing: LoanStanding }) {
    const { t } = useTranslation();
    const { status, outstanding, stillPayable, overdueAmount, daysLate, nextDue } = standing;
    const toClose = useBooks((books, today) => closingAmountOf(books, loan, today), [loan]);
    if (loan.void) {
        return (
            <Block>
                <Notice tone="warning">{t("common.voided", { reason: loan.void.reason })}</Notice>
            </Block>
        );
    }
    if (status === "closed") {
        return (
            <Block>
                <Notice tone="positive" title={t("loans.status.closed")}>
                    {t("loans.detail.closed")}
                </Notice>
            </Block>
        );
    }
    const isLate = status === "overdue";
    return (
        <>
            <Tiles>
                <Tile
                    testID="outstanding"
                    label={t(`loans.outstanding.${loan.direction}`)}
                    amount={outstanding}
                    note={t("loans.detail.principalOnly")}
                />
                <Tile
                    testID="still-payable"
                    label={t("loans.detail.stillPayable")}
                    amount={stillPayable}
                    note={t(
                        loan.interestBasis === "balance"
                            ? "loans.detail.withInterestSoFar"
                            : "loans.detail.withInterest"
                    )}
                />
                <Tile
                    testID="overdue"
                    label={t("loans.overdue")}
                    amount={overdueAmount}
                    tone={isLate ? "error" : undefined}
                    note={isLate ? lateText(t, daysLate) : t("loans.detail.nothingLate")}
                />
                {nextDue && (
                    <Tile
                        testID="next-due"
                        label={t("loans.detail.nextDue")}
                        amount={nextDue.amount}
                        note={formatDate(t, nextDue.date)}
                    />
                )}
            </Tiles>
            {toClose < stillPayable && (
                <Block>
                    <Hint>{t("loans.detail.closeToday", { amount: formatRupees(toClose) })}</Hint>
                </Block>
            )}
        </>
    );
}
