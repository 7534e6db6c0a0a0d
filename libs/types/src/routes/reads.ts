import * as z from "zod";
import { entryReplySchema, transactionReplySchema } from "../replies/entries";
import {
    activityDetailReplySchema,
    activityReplySchema,
    bankAccountReplySchema,
    groupReplySchema,
    meetingReplySchema,
    memberReplySchema,
    summarySchema,
} from "../replies/group";
import { changeReplySchema, historyFiguresSchema } from "../replies/history";
import { loanDetailReplySchema, loanReplySchema } from "../replies/loans";
import { passbookLineSchema, passbookOpeningSchema } from "../replies/passbook";
import { reportSchema } from "../replies/reports";
import { contributionReplySchema, duesListSchema, registerSchema, sheetRowSchema } from "../replies/savings";
import { statementsSchema } from "../replies/statements";
import { transactionQuerySchema } from "../requests/accounts";
import { pageQuerySchema } from "../requests/common";
import { auditTrailQuerySchema, historyFiguresQuerySchema, statementsQuerySchema } from "../requests/history";
import { reportQuerySchema } from "../requests/reports";
import { registerQuerySchema } from "../requests/savings";
import { get, nothing, pageOf, type PathParams } from "./route";

/** Every read that one group's books can answer by themselves. */
export const readRoutes = {
    group: get("/groups/:groupId", "The group", nothing, groupReplySchema),
    summary: get("/groups/:groupId/summary", "The group's totals", nothing, summarySchema),

    members: get("/groups/:groupId/members", "Members", pageQuerySchema, pageOf(memberReplySchema)),
    member: get("/members/:id", "A member", nothing, memberReplySchema),
    passbook: get(
        "/members/:id/passbook",
        "A member's entries with her running balances",
        pageQuerySchema,
        pageOf(passbookLineSchema).extend({ opening: passbookOpeningSchema })
    ),
    contributions: get(
        "/groups/:groupId/contributions",
        "Contributions",
        pageQuerySchema,
        pageOf(contributionReplySchema)
    ),
    savingsSheet: get(
        "/groups/:groupId/savings-sheets/:month",
        "A month's savings sheet",
        nothing,
        z.object({ rows: z.array(sheetRowSchema) })
    ),
    savingsRegister: get(
        "/groups/:groupId/savings-register",
        "A year's savings, members by months",
        registerQuerySchema,
        registerSchema
    ),
    dues: get("/groups/:groupId/dues", "Who owes what", nothing, duesListSchema),
    report: get("/groups/:groupId/reports", "A report's data", reportQuerySchema, reportSchema),

    bankAccounts: get(
        "/groups/:groupId/bank-accounts",
        "Bank accounts",
        pageQuerySchema,
        pageOf(bankAccountReplySchema)
    ),
    transactions: get(
        "/groups/:groupId/transactions",
        "Transactions",
        transactionQuerySchema,
        pageOf(transactionReplySchema)
    ),
    historyFigures: get(
        "/groups/:groupId/history-figures",
        "Opening, in, out and closing for an account and period",
        historyFiguresQuerySchema,
        historyFiguresSchema
    ),
    statements: get(
        "/groups/:groupId/statements",
        "Receipts and payments, income and expenses, and the balance sheet",
        statementsQuerySchema,
        statementsSchema
    ),
    auditTrail: get(
        "/groups/:groupId/audit-trail",
        "Voids, corrections, back-dated entries and edits, the latest first",
        auditTrailQuerySchema,
        pageOf(changeReplySchema)
    ),
    entries: get("/groups/:groupId/entries", "Entries of every kind", pageQuerySchema, pageOf(entryReplySchema)),

    loans: get("/groups/:groupId/loans", "Loans", pageQuerySchema, pageOf(loanReplySchema)),
    loan: get("/loans/:id", "A loan with its schedule and repayments", nothing, loanDetailReplySchema),

    meetings: get("/groups/:groupId/meetings", "Meetings", pageQuerySchema, pageOf(meetingReplySchema)),
    meeting: get("/meetings/:id", "A meeting", nothing, meetingReplySchema),
    activities: get("/groups/:groupId/activities", "Activities", pageQuerySchema, pageOf(activityReplySchema)),
    activity: get("/activities/:id", "An activity with its entries", nothing, activityDetailReplySchema),
};

type ReadRoutes = typeof readRoutes;
export type ReadName = keyof ReadRoutes;
export type ReadParams<Name extends ReadName> = Omit<PathParams<ReadRoutes[Name]["path"]>, "groupId">;
export type ReadQuery<Name extends ReadName> = z.output<ReadRoutes[Name]["input"]>;
export type ReadReply<Name extends ReadName> = z.output<ReadRoutes[Name]["reply"]>;
