import * as z from "zod";
import { limits } from "../limits";
import { dateSchema, idSchema, nameSchema } from "../primitives";
import { activityCategorySchema } from "../records/activity";
import { activityEntryTypeSchema } from "../records/entry";
import { newRecordFields, paymentFields } from "./common";

const activityFields = z.object({
    name: nameSchema,
    category: activityCategorySchema,
    startDate: dateSchema,
    memberIds: z.array(idSchema).max(limits.membersPerGroup).optional(),
});

export const newActivitySchema = activityFields.extend({ id: newRecordFields.id });
export const activityChangesSchema = activityFields.partial();
export const newActivityEntrySchema = z.object({ ...paymentFields, type: activityEntryTypeSchema });
