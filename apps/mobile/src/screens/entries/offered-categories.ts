import { depositCategorySchema, withdrawalCategorySchema } from "@shg/types";

/** A difference is booked only from a count, so those two categories are not offered. */
export const offeredCategories = {
    deposit: depositCategorySchema.exclude(["countExcess"]).options,
    withdrawal: withdrawalCategorySchema.exclude(["countShortage"]).options,
};
