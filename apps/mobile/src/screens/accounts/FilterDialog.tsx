import { accountBalancesOf, historyTypes, monthsFromTo, periodContaining } from "@shg/core";
import { useBooks } from "@shg/redux";
import { accountName, formatPeriod } from "@shg/translations";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { SelectInput } from "../../components/fields/SelectField";
import type { Option } from "../../components/option";
import { useTranslation } from "../../i18n";
import type { HistoryChoice } from "./history-choice";

interface SelectProps<Value extends string> {
    label: string;
    allLabel: string;
    options: Option<Value>[];
    value: Value | undefined;
    onChange: (value: Value | undefined) => void;
}

function OneOrAll<Value extends string>({ label, allLabel, options, value, onChange }: SelectProps<Value>) {
    return (
        <SelectInput<string>
            label={label}
            options={[{ value: "all", label: allLabel }, ...options]}
            value={value ?? "all"}
            onChange={(chosen) => onChange(options.find((option) => option.value === chosen)?.value)}
        />
    );
}

interface Props {
    choice: HistoryChoice;
    onChange: (choice: HistoryChoice) => void;
    onDismiss: () => void;
}

export function FilterDialog({ choice, onChange, onDismiss }: Props) {
    const { t } = useTranslation();
    const { accounts, periods } = useBooks(
        (books, today) => {
            // The latest first, each financial year above its months.
            const keys = monthsFromTo(books.group.booksStartDate, today)
                .reverse()
                .flatMap((month) => [periodContaining("financialYear", `${month}-01`).key, month]);
            return {
                accounts: accountBalancesOf(books).map(({ id }) => ({ value: id, label: accountName(t, id, books) })),
                periods: [...new Set(keys)].map((value) => ({ value, label: formatPeriod(t, value) })),
            };
        },
        [t]
    );
    return (
        <Dialog
            title={t("accounts.history.filter")}
            onDismiss={onDismiss}
            actions={<Button icon="check" label={t("common.done")} onPress={onDismiss} />}
        >
            <OneOrAll
                label={t("accounts.history.account")}
                allLabel={t("accounts.history.allAccounts")}
                options={accounts}
                value={choice.account}
                onChange={(account) => onChange({ ...choice, account })}
            />
            <OneOrAll
                label={t("common.month")}
                allLabel={t("accounts.history.allMonths")}
                options={periods}
                value={choice.period}
                onChange={(period) => onChange({ ...choice, period })}
            />
            <OneOrAll
                label={t("accounts.history.type")}
                allLabel={t("accounts.history.allTypes")}
                options={historyTypes.map((value) => ({ value, label: t(`accounts.type.${value}`) }))}
                value={choice.type}
                onChange={(type) => onChange({ ...choice, type })}
            />
        </Dialog>
    );
}
