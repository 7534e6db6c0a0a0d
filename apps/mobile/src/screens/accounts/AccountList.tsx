import { useNavigation } from "@react-navigation/native";
import { accountBalancesOf, CASH } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import { accountName } from "@shg/translations";
import type { AccountId } from "@shg/types";
import { useTranslation } from "react-i18next";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { Tile, Tiles } from "../../components/Tiles";

interface Props {
    chosen: AccountId | undefined;
    onChoose: (account: AccountId | undefined) => void;
}

/** Every account with its balance. Tapping one shows only its history, and tapping it again shows all. */
export function AccountList({ chosen, onChoose }: Props) {
    const { t } = useTranslation();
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
    const bankId = chosen === CASH ? undefined : chosen;
    return (
        <>
            <Tiles>
                {accounts.map(({ id, name, balance, closed }) => (
                    <Tile
                        key={id}
                        testID={`account-${id}`}
                        icon={id === CASH ? "wallet-outline" : "bank-outline"}
                        label={name}
                        amount={balance}
                        note={closed ? t("accounts.closed") : undefined}
                        selected={id === chosen}
                        onPress={() => onChoose(id === chosen ? undefined : id)}
                    />
                ))}
                {isOfficer && accounts.length === 1 && (
                    <Tile
                        icon="bank-plus"
                        label={t("accounts.form.add")}
                        onPress={() => navigation.navigate("BankAccountForm")}
                    />
                )}
            </Tiles>
            <Block row>
                {isOfficer && bankId && (
                    <Button
                        mode="tonal"
                        icon="pencil-outline"
                        label={t("accounts.form.edit")}
                        onPress={() => navigation.navigate("BankAccountForm", { accountId: bankId })}
                    />
                )}
                <Button
                    mode="outlined"
                    icon="file-chart-outline"
                    label={t("statements.title")}
                    onPress={() => navigation.navigate("Statements")}
                />
                <Button
                    mode="outlined"
                    icon="history"
                    label={t("entries.changes.title")}
                    onPress={() => navigation.navigate("Changes")}
                />
            </Block>
        </>
    );
}
