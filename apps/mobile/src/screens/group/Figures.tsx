import { useNavigation } from "@react-navigation/native";
import type { Summary } from "@shg/types";
import { Tile, Tiles } from "../../components/Tiles";
import { useTranslation } from "../../i18n";

/** Where the group's money is. What it is owed and what it owes are never netted. */
export function Figures({ summary }: { summary: Summary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openAccounts = () => navigation.navigate("BankAndCash");
    return (
        <Tiles>
            <Tile
                testID="total-savings"
                label={t("group.totalSavings")}
                amount={summary.totalSavings}
                onPress={() => navigation.navigate("Members")}
            />
            <Tile
                testID="loans-outstanding"
                label={t("group.loansOutstanding")}
                amount={summary.loansIssuedOutstanding}
                onPress={() => navigation.navigate("Loans")}
            />
            <Tile
                testID="cash-in-hand"
                label={t("common.cashInHand")}
                amount={summary.cashInHand}
                onPress={openAccounts}
            />
            <Tile
                testID="bank-balance"
                label={t("group.bankBalance")}
                amount={summary.bankBalance}
                onPress={openAccounts}
            />
            {summary.loansReceivedOutstanding > 0 && (
                <Tile
                    testID="group-owes"
                    label={t("group.groupOwes")}
                    amount={summary.loansReceivedOutstanding}
                    onPress={() => navigation.navigate("Loans", { direction: "received" })}
                />
            )}
        </Tiles>
    );
}
