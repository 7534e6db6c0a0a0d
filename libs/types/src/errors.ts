import * as z from "zod";

/** Each refusal's HTTP status and English message. The app translates by code. */
export const errorCatalogue = {
    invalid_request: [400, "The request is not valid"],
    code_incorrect: [401, "Code incorrect"],
    signed_out: [401, "Sign in again"],
    forbidden: [403, "Only an officer of this group may do that"],
    not_found: [404, "Not found"],
    key_reused: [409, "This idempotency key was used for another request"],
    id_taken: [409, "A record with this id already exists"],
    phone_taken: [409, "Another member has this phone number"],
    possible_duplicate: [409, "Another officer has recorded what looks like the same thing"],
    history_diverged: [409, "The server's books no longer continue from this revision"],
    too_large: [413, "The request is too large"],
    insufficient_balance: [422, "Insufficient balance"],
    overpayment: [422, "That is more than the loan needs"],
    exceeds_due: [422, "That is more than the month's saving"],
    exceeds_savings: [422, "That is more than the member has saved"],
    exceeds_surplus: [422, "That is more than the group's surplus"],
    future_date: [422, "The date is in the future"],
    before_start: [422, "The date is before the start"],
    too_far_ahead: [422, "That is more than a year ahead"],
    has_outstanding_loan: [422, "The member has an outstanding loan"],
    has_repayments: [422, "The loan has repayments"],
    interest_already_paid: [422, "Interest that has been paid cannot be waived"],
    loan_closed: [422, "The loan is closed"],
    last_officer: [422, "The group must keep at least one officer"],
    member_inactive: [422, "She is not an active saving member"],
    not_opening: [422, "Opening figures are only for what existed when the books started"],
    account_closed: [422, "The bank account is closed"],
    account_not_empty: [422, "Only an account that stands at zero can be closed"],
    already_voided: [422, "The entry has been voided"],
    books_changed: [422, "The books have changed since these figures were worked out"],
    limit_reached: [422, "The group has reached its limit"],
    update_required: [426, "Please update the app"],
    too_many_requests: [429, "Too many requests"],
    internal: [500, "Something went wrong on the server"],
    sms_failed: [502, "The code could not be sent"],
    unavailable: [503, "The server cannot save or read just now"],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof errorCatalogue;

const errorDetailsSchema = z
    .object({
        field: z.string(),
        /** `insufficient_balance`: the account, its lowest day, and what it held then. */
        accountId: z.string(),
        date: z.string(),
        available: z.int(),
        /** `overpayment`: the most that can be paid. `limit_reached`: the limit. */
        max: z.int(),
        memberId: z.string(),
        loanId: z.string(),
        /** `exceeds_due`: each month that would be overpaid, with what it had been paid before. */
        rows: z.array(z.object({ memberId: z.string(), month: z.string(), due: z.int(), paid: z.int() })),
        /** `possible_duplicate`: the id that the new record would have had, and the standing one that it resembles. */
        duplicates: z.array(
            z.object({
                id: z.string(),
                existingId: z.string(),
                authorName: z.string(),
                date: z.string(),
                amount: z.int().optional(),
            })
        ),
        /** `forbidden`, to a request for changes: the server does not know her `mark`, so a restore may have dropped her. */
        diverged: z.boolean(),
        retryAfterSeconds: z.int(),
    })
    .partial();
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** `code` is open: a newer server may send one that this build does not know. */
export const errorBodySchema = errorDetailsSchema.extend({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
