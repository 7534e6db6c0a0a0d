import * as z from "zod";
import { activitySchema } from "../records/activity";
import { bankAccountSchema, groupSchema, termsSchema } from "../records/group";
import { meetingSchema } from "../records/meeting";
import { memberSchema, roleSchema } from "../records/member";
import { entryReplySchema } from "./entries";

const inGroup = { groupId: z.string() };

/** The saving, penalty and meeting day are the latest set; `terms` says from which month each holds. */
export const groupReplySchema = groupSchema.extend({
    ...termsSchema.omit({ fromMonth: true }).shape,
    cashInHand: z.int(),
    /** The caller's. */
    role: roleSchema,
});
export type GroupReply = z.infer<typeof groupReplySchema>;

export const meetingReplySchema = meetingSchema.extend(inGroup);
export const bankAccountReplySchema = bankAccountSchema.extend({ ...inGroup, balance: z.int() });

export const summarySchema = z.object({
    memberCount: z.int(),
    totalSavings: z.int(),
    cashInHand: z.int(),
    bankBalance: z.int(),
    loansIssuedOutstanding: z.int(),
    loansReceivedOutstanding: z.int(),
    grants: z.int(),
    surplus: z.int(),
    nextMeeting: meetingReplySchema.nullable(),
    /** Savings collected in each of the last twelve months, by the payment's date, oldest first. */
    savingsByMonth: z.array(z.object({ month: z.string(), amount: z.int() })),
});
export type Summary = z.infer<typeof summarySchema>;

export const memberSummarySchema = z.object({
    saved: z.int(),
    penaltiesPaid: z.int(),
    loanOutstanding: z.int(),
    /** Unpaid savings of earlier months. */
    arrears: z.int(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

export const memberReplySchema = memberSchema.extend({
    ...inGroup,
    uid: z.string().nullable(),
    summary: memberSummarySchema,
});

export const activityReplySchema = activitySchema.extend({
    ...inGroup,
    income: z.int(),
    expense: z.int(),
    profit: z.int(),
});
export const activityDetailReplySchema = activityReplySchema.extend({ entries: z.array(entryReplySchema) });
