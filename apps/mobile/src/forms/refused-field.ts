import type { ErrorBody } from "@shg/types";

const usualFields: Partial<Record<string, string>> = {
    insufficient_balance: "amount",
    overpayment: "amount",
    exceeds_due: "amount",
    exceeds_savings: "amount",
    exceeds_surplus: "amount",
    future_date: "date",
    before_start: "date",
    too_far_ahead: "date",
    phone_taken: "phone",
    member_inactive: "memberId",
    account_closed: "account",
};

/** The names of the form fields that a refusal could be shown under, best first. */
export function fieldsFor({ code, field }: ErrorBody, renamed: Partial<Record<string, string>> = {}): string[] {
    const names = [field, usualFields[code]].filter((name) => name !== undefined);
    return [renamed[code], ...names.map((name) => renamed[name] ?? name)].filter((name) => name !== undefined);
}
