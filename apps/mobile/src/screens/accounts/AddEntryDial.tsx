import { useNavigation } from "@react-navigation/native";
import type { AccountId } from "@shg/types";
import type { Action } from "../../components/action";
import { SpeedDial } from "../../components/SpeedDial";
import { useTranslation } from "../../i18n";
import { banksNeededFor, moveNames, moves } from "./moves";
import { useOpenBanks } from "./use-open-banks";

/** Offers only the moves that the group has the accounts for. */
export function AddEntryDial({ account }: { account: AccountId | undefined }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const banks = useOpenBanks().length;
    const actions: Action[] = [
        ...moveNames
            .filter((move) => banksNeededFor(move) <= banks)
            .map((move) => ({
                icon: moves[move].icon,
                label: t(`accounts.move.${move}`),
                onPress: () => navigation.navigate("TransactionForm", { move, account }),
            })),
        {
            icon: "scale-balance",
            label: t("accounts.check.title"),
            onPress: () => navigation.navigate("BalanceCheck", { account }),
        },
    ];
    return <SpeedDial label={t("accounts.addEntry")} actions={actions} />;
}
