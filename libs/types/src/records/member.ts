import * as z from "zod";
import { editableFields } from "./stamps";

export const roleSchema = z.enum(["officer", "member"]);
export type Role = z.infer<typeof roleSchema>;

export const titleSchema = z.enum(["president", "secretary", "treasurer", "none"]);
export type Title = z.infer<typeof titleSchema>;

export const memberSchema = z.object({
    kind: z.literal("member"),
    ...editableFields,
    name: z.string(),
    phone: z.string().nullable(),
    role: roleSchema,
    title: titleSchema,
    joinDate: z.string(),
    address: z.string(),
    spouseOrGuardian: z.string(),
    dependents: z.int(),
    education: z.string(),
    occupation: z.string(),
    active: z.boolean(),
    saves: z.boolean(),
    openingSavings: z.int(),
    openingArrears: z.int(),
    /** Spells in which she was not saving, oldest first. `to` is null while one lasts. */
    absences: z.array(z.object({ from: z.string(), to: z.string().nullable() })),
});
export type Member = z.infer<typeof memberSchema>;
