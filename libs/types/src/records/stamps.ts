import * as z from "zod";

/** `authorId` is the officer's member id: it still names her after her phone, and so her uid, has changed. */
export const creationFields = {
    id: z.string(),
    createdBy: z.string(),
    authorId: z.string(),
    createdAt: z.string(),
};

export const auditItemSchema = z.object({
    field: z.string(),
    earlier: z.unknown(),
    value: z.unknown(),
    by: z.string(),
    authorId: z.string(),
    at: z.string(),
    /** For a saving, penalty or meeting day: the month from which the new value holds. */
    effectiveMonth: z.string().optional(),
});
export type AuditItem = z.infer<typeof auditItemSchema>;

export const editableFields = { ...creationFields, audit: z.array(auditItemSchema) };
