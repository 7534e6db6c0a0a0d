import { CASH, EXTERNAL, modeOfAccount, recordsSomething } from "@shg/core";
import type { Command, Id, IsoMonth } from "@shg/types";

const bodyFields = {
    name: ["name", "name"],
    phone: ["phone", "phone"],
    amount: ["amount", "amount"],
    principal: ["amount", "amount"],
    counted: ["amountOrZero", "amount"],
    interest: ["amountOrZero", "amount"],
    payout: ["amountOrZero", "payout"],
    openingCash: ["amountOrZero", "opening"],
    openingBalance: ["amountOrZero", "opening"],
    openingSavings: ["amountOrZero", "opening"],
    date: ["date", "date"],
    startDate: ["date", "date"],
    joinDate: ["date", "date"],
    from: ["account", "from"],
    to: ["account", "to"],
} as const;

const rowAmounts = ["amount", "extra", "penalty"] as const;

type BodyField = (typeof bodyFields)[keyof typeof bodyFields];

/** One thing in a failed command that an officer may change. */
export interface FixableField {
    name: string;
    type: BodyField[0];
    label: BodyField[1] | "account" | "saving" | "extra" | "penalty";
    value: string | number | null;
    /** For a row of a sheet or collection: its member or loan, and the month that it covers if not the sheet's. */
    rowOf?: Id;
    month?: IsoMonth;
}

interface Row {
    memberId?: Id;
    loanId?: Id;
    month?: IsoMonth;
    amount: number;
    extra?: number;
    penalty?: number;
    waivePenalty?: boolean;
}

function rowsOf({ body }: Command): Row[] {
    return "rows" in body ? body.rows : [];
}

function rowFields({ memberId, loanId, month, ...row }: Row, index: number): FixableField[] {
    return rowAmounts.flatMap((part) => {
        const value = row[part];
        const label = part === "amount" && memberId !== undefined ? "saving" : part;
        return value
            ? [{ name: `${part}${index}`, type: "amountOrZero", label, value, rowOf: memberId ?? loanId, month }]
            : [];
    });
}

export function fixableFields(command: Command): FixableField[] {
    const body: Record<string, unknown> = command.body;
    const fields = rowsOf(command).flatMap(rowFields);
    for (const [name, [type, label]] of Object.entries(bodyFields)) {
        const value = body[name];
        // A meeting's date may be ahead, which a money entry's date field does not offer.
        const isOffered = value !== EXTERNAL && !command.name.endsWith("Meeting");
        if (isOffered && (typeof value === "string" || typeof value === "number"))
            fields.push({ name, type, label, value });
    }
    if (body.mode === "cash" || body.mode === "bank") {
        const value = body.mode === "bank" ? String(body.bankAccountId) : CASH;
        fields.push({ name: "account", type: "account", label: "account", value });
    }
    return fields;
}

/** The changes to a command's body, from the values of its `fixableFields`. A row brought down to nothing is left out. */
export function fixedBody(command: Command, values: Record<string, FixableField["value"]>): object {
    const changes: Record<string, unknown> = {};
    for (const name of Object.keys(bodyFields)) if (name in values) changes[name] = values[name];
    if (values.account) Object.assign(changes, { bankAccountId: undefined }, modeOfAccount(String(values.account)));
    if (command.name === "shareProfit" && changes.amount !== command.body.amount) changes.shares = undefined;

    const rows = rowsOf(command).map((row, index) => {
        const fixed = { ...row };
        for (const part of rowAmounts) if (row[part]) fixed[part] = Number(values[`${part}${index}`]);
        return fixed;
    });
    if (rows.length > 0) changes.rows = rows.filter(recordsSomething);
    return changes;
}
