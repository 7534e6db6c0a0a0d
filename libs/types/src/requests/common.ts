import * as z from "zod";
import { amountSchema, dateSchema, idSchema, noteSchema } from "../primitives";

export const newRecordFields = {
    id: idSchema.optional(),
    confirmDuplicate: z.boolean().optional(),
};

export const modeSchema = z.enum(["cash", "bank"]);
export const modeFields = { mode: modeSchema, bankAccountId: idSchema.nullish() };

export const datedFields = { ...newRecordFields, date: dateSchema, note: noteSchema.optional() };
export const paymentFields = { ...datedFields, ...modeFields, amount: amountSchema };

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });
