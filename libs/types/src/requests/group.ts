import * as z from "zod";
import { amountOrZeroSchema, dateSchema, monthSchema, nameSchema, noteSchema, shortTextSchema } from "../primitives";
import { newRecordFields } from "./common";

const groupFields = z.object({
    name: nameSchema,
    formationDate: dateSchema,
    address: noteSchema.optional(),
    village: shortTextSchema.optional(),
    monthlySaving: amountOrZeroSchema,
    penaltyAmount: amountOrZeroSchema,
    meetingDay: z.int().min(1).max(31),
    openingCash: amountOrZeroSchema.optional(),
    openingGrants: amountOrZeroSchema.optional(),
    booksStartDate: dateSchema.optional(),
    startMonthSaved: z.boolean().optional(),
    movedIn: z.boolean().optional(),
});

export const newGroupSchema = groupFields.extend({ id: newRecordFields.id, creatorName: shortTextSchema.optional() });
export const groupChangesSchema = groupFields.partial().extend({ effectiveMonth: monthSchema.optional() });
