import { amountAsTyped } from "@shg/core";
import type { FixableField } from "@shg/redux";
import * as z from "zod";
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
