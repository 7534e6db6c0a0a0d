import { useNavigation } from "@react-navigation/native";
import { accountBalancesOf, CASH } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import { accountName } from "@shg/translations";
import type { AccountId } from "@shg/types";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { Box } from "../../components/primitives/Box";
import { useTranslation } from "../../i18n";
import { useAppTheme } from "../../theme";

interface Props {
    chosen: AccountId | undefined;
    onChoose: (account: AccountId | undefined) => void;
}

/** Every account with its balance. Tapping one shows only its history, and tapping it again shows all. */
export function AccountList({ chosen, onChoose }: Props) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const isOfficer = useIsOfficer();
    const accounts = useBooks(
        (books) =>
            accountBalancesOf(books).map(({ id, balance, closed }) => ({
                id,
                balance,
                closed,
                name: accountName(t, id, books),
            })),
        [t]
    );
    return (
        <Box style={{ backgroundColor: colors.elevation.level2 }}>
            {accounts.map(({ id, name, balance, closed }) => {
                const isChosen = id === chosen;
                const icon = id === CASH ? "wallet-outline" : "bank-outline";
                return (
                    <Box key={id} style={isChosen && { backgroundColor: colors.primaryContainer }}>
                        <ListRow
                            testID={`account-${id}`}
                            icon={isChosen ? "check-circle" : icon}
                            title={name}
                            amount={balance}
                            recordId={id}
                            onPress={() => onChoose(isChosen ? undefined : id)}
                        >
                            {closed && <Badge icon="lock-outline" label={t("accounts.closed")} />}
                        </ListRow>
                        {isOfficer && isChosen && id !== CASH && (
                            <Button
                                mode="text"
                                icon="pencil-outline"
                                label={t("accounts.form.edit")}
                                onPress={() => navigation.navigate("BankAccountForm", { accountId: id })}
                                style={styles.action}
                            />
                        )}
                    </Box>
                );
            })}
            {isOfficer && accounts.length === 1 && (
                <Button
                    mode="text"
                    icon="bank-plus"
                    label={t("accounts.form.add")}
                    onPress={() => navigation.navigate("BankAccountForm")}
                    style={styles.action}
                />
            )}
        </Box>
    );
}

const styles = StyleSheet.create({
    action: { alignSelf: "flex-start" },
});
