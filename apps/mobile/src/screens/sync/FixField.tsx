import { amountAsTyped } from "@shg/core";
import { type FixableField, subjectOf, useBooks } from "@shg/redux";
import { formatShortMonth } from "@shg/translations";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { AccountField } from "../../components/fields/AccountField";
import { DateField } from "../../components/fields/DateField";
import { AmountField, PhoneField, TextField } from "../../components/fields/TextField";
import { phoneText, typed } from "../../forms/typed";

export type FixedValues = Record<string, string | number | null>;

const schemas = {
    amount: typed.amount(),
    amountOrZero: typed.amountOrZero(),
    date: typed.date(),
    account: typed.chosen(),
    name: typed.name(),
    phone: typed.phoneOrNull(),
};

export function schemaOf(fields: readonly FixableField[]): z.ZodType<FixedValues, Record<string, string>> {
    return z.object(Object.fromEntries(fields.map((field) => [field.name, schemas[field.type]])));
}

export function typedValueOf({ type, value }: FixableField): string {
    if (typeof value === "number") return amountAsTyped(value);
    return type === "phone" ? phoneText(value) : (value ?? "");
}

interface Props {
    field: FixableField;
    control: Control<Record<string, string>, unknown, FixedValues>;
}

export function FixField({ field: { name, type, label, rowOf, month }, control }: Props) {
    const { t } = useTranslation();
    const subject = useBooks((books) => subjectOf(books, books.record(rowOf ?? "")), [rowOf]);
    const words = [subject, t(`sync.field.${label}`), month && formatShortMonth(t, month)];
    const props = { control, name, label: words.filter(Boolean).join(" · ") };
    if (type === "date") return <DateField {...props} />;
    if (type === "account") return <AccountField {...props} />;
    if (type === "name") return <TextField {...props} />;
    if (type === "phone") return <PhoneField {...props} optional />;
    return <AmountField {...props} />;
}
