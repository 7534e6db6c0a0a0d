import type * as z from "zod";
import { invalidField } from "../refusal";

/** `name` is the field to blame when the value itself, not a part of it, is wrong. */
export function validated<Schema extends z.ZodType>(schema: Schema, value: unknown, name = "body"): z.output<Schema> {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw invalidField(issue?.path.join(".") || name, issue?.message ?? "not valid");
}
