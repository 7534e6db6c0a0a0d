import * as z from "zod";
import { entryReplySchema } from "./entries";

/** `savings` and `loan` (principal) are her balances after the entry. A voided entry changes neither. */
export const passbookLineSchema = z.object({
    entry: entryReplySchema,
    savingsChange: z.int(),
    loanChange: z.int(),
    savings: z.int(),
    loan: z.int(),
});

export const passbookOpeningSchema = z.object({ date: z.string(), savings: z.int(), arrears: z.int() });
