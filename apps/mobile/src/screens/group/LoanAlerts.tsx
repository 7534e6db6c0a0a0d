import { useNavigation } from "@react-navigation/native";
import { loanAlertsOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import { ListRow } from "../../components/ListRow";
import { useTranslation } from "../../i18n";

const MOST_SHOWN = 3;

export function LoanAlerts() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { overdue, toPay } = useBooks(loanAlertsOf);
    return (
        <>
            {toPay.slice(0, MOST_SHOWN).map(({ loan, dueDate, amount, isOverdue }) => (
                <ListRow
                    key={loan.id}
                    icon="bell-alert-outline"
                    iconTone={isOverdue ? "error" : "warning"}
                    title={t("group.alerts.payLender", { lender: loan.lenderName })}
                    description={t(isOverdue ? "group.alerts.wasDue" : "group.alerts.due", {
                        date: formatDate(t, dueDate),
                    })}
                    amount={amount}
                    onPress={() => navigation.navigate("LoanDetail", { loanId: loan.id })}
                />
            ))}
            {overdue.count > 0 && (
                <ListRow
                    icon="clock-alert-outline"
                    iconTone="error"
                    title={t("group.alerts.overdue")}
                    description={t("group.alerts.loanCount", { number: overdue.count })}
                    amount={overdue.amount}
                    onPress={() => navigation.navigate("Loans")}
                />
            )}
        </>
    );
}
