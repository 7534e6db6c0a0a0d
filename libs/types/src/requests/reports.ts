import * as z from "zod";
import { periodSchema } from "../primitives";

export const reportTypes = ["savings", "loans", "income"] as const;
export type ReportType = (typeof reportTypes)[number];

export const reportQuerySchema = z.object({
    type: z.enum(reportTypes),
    period: periodSchema,
    /** Files are built on the device, so every format gets the same data. */
    format: z.enum(["pdf", "excel", "xlsx", "json"]).optional(),
});
