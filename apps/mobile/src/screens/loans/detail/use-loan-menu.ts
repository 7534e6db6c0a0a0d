import { useNavigation } from "@react-navigation/native";
import { useIsOfficer } from "@shg/redux";
import type { Loan } from "@shg/types";
import type { Action } from "../../../components/action";
import { useTranslation } from "../../../i18n";

/** The rarer things to do with a loan: only those that this user can do to it as it stands. */
export function useLoanMenu(loan: Loan, isOpen: boolean, onVoid: () => void): Action[] {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const mayEdit = useIsOfficer() && !loan.void;
    const { id: loanId, memberId } = loan;
    const menu: Action[] = [];
    const offer = (icon: Action["icon"], label: string, onPress: () => void, destructive = false) =>
        menu.push({ icon, label, onPress, destructive });

    if (memberId) {
        offer("account-outline", t("loans.detail.openMember"), () =>
            navigation.navigate("MemberProfile", { memberId })
        );
    }
    if (mayEdit && isOpen) {
        offer("check-all", t("loans.close.action"), () =>
            navigation.navigate("RepaymentForm", { loanId, closeEarly: true })
        );
        if (memberId) {
            offer("piggy-bank-outline", t("loans.setOff.action"), () => navigation.navigate("SetOffForm", { loanId }));
        }
        offer("percent-outline", t("loans.adjust.action"), () => navigation.navigate("InterestForm", { loanId }));
        offer("cash-remove", t("loans.writeOff.action"), () => navigation.navigate("WriteOffForm", { loanId }), true);
    }
    if (mayEdit) {
        offer("pencil-outline", t("loans.correct"), () => navigation.navigate("LoanForm", { correctId: loanId }));
        offer("cancel", t("loans.void.action"), onVoid, true);
    }
    return menu;
}
