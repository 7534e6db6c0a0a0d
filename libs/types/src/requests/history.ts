import * as z from "zod";
import { accountIdSchema, periodSchema } from "../primitives";
import { pageQuerySchema } from "./common";

/** Cash and every bank together, and all time, by default. */
export const historyFiguresQuerySchema = z.object({ account: accountIdSchema, period: periodSchema }).partial();

export const statementsQuerySchema = z.object({ period: periodSchema });

export const changeTypeSchema = z.enum(["void", "correction", "backDated", "edit"]);
export type ChangeType = z.infer<typeof changeTypeSchema>;

export const auditTrailQuerySchema = pageQuerySchema.extend({ type: changeTypeSchema.optional() });
