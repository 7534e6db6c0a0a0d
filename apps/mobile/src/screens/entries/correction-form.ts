import { amountAsTyped, correctionFrom, fieldsOfEntry } from "@shg/core";
import { categorySchema, correctionSchema, type Entry } from "@shg/types";
import * as z from "zod";
import { typed } from "../../forms/typed";
import { i18n } from "../../i18n";
import { hasReasonAsNote } from "./field-labels";

/** Interest can run on long after the last instalment, so the loan itself checks the number. */
const HIGHEST_INSTALMENT = 999;

/** An entry fills only the fields of its kind. */
export function correctionFormSchema(entry: Entry) {
    const mayBeZero = entry.kind === "balanceCheck" || entry.kind === "interestAdjustment";
    return z
        .object({
            amount: mayBeZero ? typed.amountFromZero() : typed.amount(),
            date: typed.date(),
            note: hasReasonAsNote(entry) ? typed.reason() : typed.note(),
            account: typed.chosen(),
            from: typed.chosen(),
            to: typed.chosen(),
            memberId: typed.chosen(),
            month: typed.chosen(),
            loanId: typed.chosen(),
            activityId: typed.chosen(),
            type: correctionSchema.shape.type,
            category: categorySchema,
            closeEarly: z.boolean(),
            index: typed.count(1, HIGHEST_INSTALMENT),
        })
        .partial()
        .extend({ reason: typed.reason() })
        .refine(({ from, to }) => from === undefined || from !== to, {
            path: ["to"],
            error: () => i18n.t("accounts.sameAccount"),
        })
        .refine((values) => Object.keys(correctionFrom(entry, values)).length > 0, {
            path: ["reason"],
            error: () => i18n.t("entries.correct.unchanged"),
        });
}

type Schema = ReturnType<typeof correctionFormSchema>;
export type TypedCorrection = z.input<Schema>;
export type CorrectionValues = z.output<Schema>;

export function correctionDefaults(entry: Entry): TypedCorrection {
    const { amount, index, memberId, ...fields } = fieldsOfEntry(entry);
    return {
        ...fields,
        ...(amount !== undefined && { amount: amountAsTyped(amount) }),
        ...(index !== undefined && { index: String(index) }),
        ...(memberId && { memberId }),
        reason: "",
    };
}
