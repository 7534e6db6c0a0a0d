import * as z from "zod";
import { limits } from "../limits";
import {
    amountOrZeroSchema,
    dateSchema,
    idSchema,
    nameSchema,
    noteSchema,
    shortTextSchema,
    typedPhoneSchema,
} from "../primitives";
import { roleSchema, titleSchema } from "../records/member";
import { datedFields, modeFields, newRecordFields } from "./common";

const memberFields = z
    .object({
        phone: typedPhoneSchema.nullable(),
        role: roleSchema,
        title: titleSchema,
        address: noteSchema,
        spouseOrGuardian: shortTextSchema,
        dependents: z.int().min(0).max(99),
        education: shortTextSchema,
        occupation: shortTextSchema,
        saves: z.boolean(),
        openingSavings: amountOrZeroSchema,
        openingArrears: amountOrZeroSchema,
    })
    .partial()
    .extend({ name: nameSchema, joinDate: dateSchema });

export const newMemberSchema = memberFields.extend(newRecordFields);

export const memberChangesSchema = memberFields.partial().extend({
    active: z.boolean().optional(),
    /** The day she stops or starts again, when `active` or `saves` changes. Today by default. */
    effectiveDate: dateSchema.optional(),
});

const settlementSchema = z.object({
    loanId: idSchema,
    setOff: amountOrZeroSchema,
    repay: amountOrZeroSchema,
    writeOff: amountOrZeroSchema,
});

/** The amounts are spelt out, so that what is recorded is what changed hands at the meeting. */
export const leavingSchema = z.object({
    ...datedFields,
    ...modeFields,
    settlements: z.array(settlementSchema).max(limits.rowsPerWrite),
    payout: amountOrZeroSchema,
});
