import { useNavigation } from "@react-navigation/native";
import { debtsReopenedByVoiding, formatRupees, leaverDebtsOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Entry } from "@shg/types";
import { Block } from "../../components/Block";
import { Notice } from "../../components/Notice";
import { useTranslation } from "../../i18n";

/** Says so while a member who has left owes on the loan that one of these entries belongs to. */
export function LeaverNotice({ entries, linked }: { entries: readonly Entry[]; linked?: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const debts = useBooks((books) => leaverDebtsOf(books, entries), [entries]);
    return debts.map(({ loan, borrower, outstanding }) => {
        const open = () => navigation.navigate("LoanDetail", { loanId: loan.id });
        return (
            <Block key={loan.id}>
                <Notice
                    tone="warning"
                    title={t("loans.leaver.title", { name: borrower.name })}
                    action={
                        linked ? { icon: "hand-coin-outline", label: t("loans.leaver.open"), onPress: open } : undefined
                    }
                >
                    {t("loans.leaver.owes", { amount: formatRupees(outstanding) })}
                </Notice>
            </Block>
        );
    });
}

/** The same, said before these entries are voided. */
export function ReopeningWarning({ entries }: { entries: readonly Entry[] }) {
    const { t } = useTranslation();
    const debts = useBooks((books) => debtsReopenedByVoiding(books, entries), [entries]);
    return debts.map(({ loan, borrower, outstanding }) => (
        <Notice key={loan.id} tone="warning" title={t("loans.leaver.title", { name: borrower.name })}>
            {t("loans.leaver.willOwe", { amount: formatRupees(outstanding) })}
        </Notice>
    ));
}
