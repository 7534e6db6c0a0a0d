import { useIsOfficer } from "@shg/redux";
import { useDeferredValue, useState } from "react";
import type { Action } from "../../components/action";
import { Screen } from "../../components/Screen";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { useExportAction } from "../reports/use-export-action";
import { FailedItemsBanner } from "../sync/FailedItemsBanner";
import { PendingTotalsNote } from "../sync/PendingTotalsNote";
import { AccountList } from "./AccountList";
import { AddEntryDial } from "./AddEntryDial";
import { FilterDialog } from "./FilterDialog";
import { HistoryHeader } from "./HistoryHeader";
import { HistoryList } from "./HistoryList";
import { useHistoryChoice } from "./use-history-choice";

export function BankAndCash({ navigation }: ScreenProps<"BankAndCash">) {
    const { t } = useTranslation();
    const isOfficer = useIsOfficer();
    const [isFiltering, setFiltering] = useState(false);
    const [query, setQuery] = useState("");
    const search = useDeferredValue(query).trim();
    const { choice, setChoice } = useHistoryChoice();
    const { account, period } = choice;

    const statements: Action = {
        icon: "scale-balance",
        label: t("statements.title"),
        onPress: () => navigation.navigate("Statements"),
    };
    const exportAction = useExportAction({ subject: "cashBook", account, period });
    const addAccount: Action = {
        icon: "bank-plus",
        label: t("accounts.form.add"),
        onPress: () => navigation.navigate("BankAccountForm"),
    };
    const header = (
        <>
            <FailedItemsBanner />
            {!search && (
                <AccountList chosen={account} onChoose={(chosen) => setChoice({ ...choice, account: chosen })} />
            )}
            <HistoryHeader
                choice={choice}
                onFilter={() => setFiltering(true)}
                onClear={() => setChoice({})}
                isSearching={search !== ""}
            />
            {!search && <PendingTotalsNote />}
        </>
    );
    return (
        <Screen
            title={t("accounts.title")}
            body="list"
            search={{ value: query, onChange: setQuery, placeholder: t("accounts.history.search") }}
            menu={isOfficer ? [statements, addAccount] : [statements]}
            actions={[exportAction]}
            fab={<AddEntryDial account={account} />}
        >
            <HistoryList choice={choice} search={search} header={header} />
            {isFiltering && <FilterDialog choice={choice} onChange={setChoice} onDismiss={() => setFiltering(false)} />}
        </Screen>
    );
}
