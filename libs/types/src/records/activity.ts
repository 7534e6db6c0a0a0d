import * as z from "zod";
import { editableFields } from "./stamps";

export const activityCategorySchema = z.enum(["dairy", "farming", "handicrafts", "other"]);
export type ActivityCategory = z.infer<typeof activityCategorySchema>;

export const activitySchema = z.object({
    kind: z.literal("activity"),
    ...editableFields,
    name: z.string(),
    category: activityCategorySchema,
    startDate: z.string(),
    memberIds: z.array(z.string()),
});
export type Activity = z.infer<typeof activitySchema>;
