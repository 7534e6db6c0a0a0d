import { CASH, EXTERNAL } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { categorySchema } from "@shg/types";
import { useEffect } from "react";
import * as z from "zod";
import { AccountField } from "../../components/fields/AccountField";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { DateField } from "../../components/fields/DateField";
import { AmountField, TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { Hint } from "../../components/Hint";
import { ValueRow } from "../../components/ValueRow";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { i18n, useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { offeredCategories } from "../entries/offered-categories";
import { useRecheck } from "../../forms/use-recheck";
import { bankSideOf, defaultEnds, type End, moves } from "./moves";
import { useOpenBanks } from "./use-open-banks";

const schema = z
    .object({
        amount: typed.amount(),
        category: categorySchema.optional(),
        from: typed.chosen(),
        to: typed.chosen(),
        date: typed.date(),
        note: typed.note(),
    })
    .refine(({ from, to }) => from !== to, { path: ["to"], error: () => i18n.t("accounts.sameAccount") })
    // Money coming in has no default: a grant left as "other income" could be shared out as profit.
    .refine(({ from, category }) => from !== EXTERNAL || category !== undefined, {
        path: ["category"],
        error: () => i18n.t("errors.field.choose"),
    });

export function TransactionForm({ route }: ScreenProps<"TransactionForm">) {
    const { t } = useTranslation();
    const { move, account } = route.params;
    const { kind, from, to } = moves[move];
    const openBanks = useOpenBanks();
    const booksStartDate = useBooks((books) => books.group.booksStartDate);
    const cashInHand = useBooks((books) => books.balance(CASH));
    const form = useCommandForm({
        schema,
        defaults: {
            amount: "",
            category: kind === "withdrawal" ? "otherExpense" : undefined,
            ...defaultEnds(move, openBanks, account),
            date: useToday(),
            note: "",
        },
        command: (values) => ({ name: "addTransaction", params: {}, body: { kind, ...values } }),
    });
    useRecheck(form, "to");
    const { control, getValues, setValue } = form;
    const chosenCategory = form.watch("category");
    const bankSide = chosenCategory && bankSideOf[chosenCategory];
    const [firstBank] = openBanks;
    useEffect(() => {
        if (bankSide && firstBank && getValues(bankSide) === CASH) setValue(bankSide, firstBank);
    }, [bankSide, firstBank, getValues, setValue]);
    const endField = (name: "from" | "to", end: End) =>
        (end === "any" || end === "bank") && (
            <AccountField
                control={control}
                name={name}
                label={t(`entries.field.${name}`)}
                except={end === "bank" ? CASH : undefined}
            />
        );
    return (
        <FormScreen title={t(`accounts.move.${move}`)} form={form}>
            <Hint>{t(`accounts.hint.${kind}`)}</Hint>
            <AmountField control={control} name="amount" label={t("common.amount")} autoFocus />
            {kind !== "transfer" && (
                <ChoiceField
                    control={control}
                    name="category"
                    label={t("entries.field.category")}
                    options={offeredCategories[kind].map((value) => ({ value, label: t(`entries.category.${value}`) }))}
                />
            )}
            {from === CASH && <ValueRow flush label={t("common.cashInHand")} amount={cashInHand} />}
            {endField("from", from)}
            {endField("to", to)}
            <DateField control={control} name="date" label={t("common.date")} min={booksStartDate} />
            <TextField control={control} name="note" label={t("common.note")} optional />
        </FormScreen>
    );
}
