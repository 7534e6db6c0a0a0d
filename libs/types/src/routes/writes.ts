import * as z from "zod";
import type { Id } from "../primitives";
import { batchReplySchema, entryReplySchema, transactionReplySchema } from "../replies/entries";
import {
    activityReplySchema,
    bankAccountReplySchema,
    groupReplySchema,
    meetingReplySchema,
    memberReplySchema,
} from "../replies/group";
import { loanDetailReplySchema, repaymentReplySchema } from "../replies/loans";
import { contributionReplySchema } from "../replies/savings";
import {
    bankAccountChangesSchema,
    newBalanceCheckSchema,
    newBankAccountSchema,
    newTransactionSchema,
} from "../requests/accounts";
import { activityChangesSchema, newActivityEntrySchema, newActivitySchema } from "../requests/activities";
import { groupChangesSchema, newGroupSchema } from "../requests/group";
import {
    newCollectionSchema,
    newInterestAdjustmentSchema,
    newLoanSchema,
    newRepaymentSchema,
    newSetOffSchema,
    newWriteOffSchema,
} from "../requests/loans";
import { meetingChangesSchema, newMeetingSchema } from "../requests/meetings";
import { leavingSchema, memberChangesSchema, newMemberSchema } from "../requests/members";
import { correctionSchema, voidSchema } from "../requests/mistakes";
import { newContributionSchema, newPayoutSchema, newProfitShareSchema, newSheetSchema } from "../requests/savings";
import { patch, type PathParams, post } from "./route";

const sheetReplySchema = z.object({ id: z.string(), contributions: z.array(contributionReplySchema) });

/** Every write to a group's books. Each name is also a command. */
export const writeRoutes = {
    createGroup: post("/groups", "Create a group", newGroupSchema, groupReplySchema),
    editGroup: patch("/groups/:groupId", "Edit the group", groupChangesSchema, groupReplySchema),

    addMember: post("/groups/:groupId/members", "Add a member", newMemberSchema, memberReplySchema),
    editMember: patch(
        "/members/:id",
        "Edit, deactivate or reactivate a member",
        memberChangesSchema,
        memberReplySchema
    ),
    leaveGroup: post(
        "/members/:id/leave",
        "Settle a member's loans and savings, and deactivate her",
        leavingSchema,
        memberReplySchema
    ),

    addContribution: post(
        "/groups/:groupId/contributions",
        "Record a saving or penalty",
        newContributionSchema,
        contributionReplySchema
    ),
    saveSheet: post(
        "/groups/:groupId/savings-sheets/:month",
        "Record a savings sheet",
        newSheetSchema,
        sheetReplySchema
    ),
    payOutSavings: post("/groups/:groupId/payouts", "Pay out savings", newPayoutSchema, entryReplySchema),
    shareProfit: post("/groups/:groupId/profit-shares", "Share profit", newProfitShareSchema, batchReplySchema),

    addBankAccount: post(
        "/groups/:groupId/bank-accounts",
        "Add a bank account",
        newBankAccountSchema,
        bankAccountReplySchema
    ),
    editBankAccount: patch(
        "/bank-accounts/:id",
        "Edit, close or reopen an account",
        bankAccountChangesSchema,
        bankAccountReplySchema
    ),
    addTransaction: post(
        "/groups/:groupId/transactions",
        "Record a deposit, withdrawal or transfer",
        newTransactionSchema,
        transactionReplySchema
    ),
    checkBalance: post(
        "/groups/:groupId/balance-checks",
        "Record a cash count or passbook check",
        newBalanceCheckSchema,
        entryReplySchema
    ),

    addLoan: post("/groups/:groupId/loans", "Record a loan", newLoanSchema, loanDetailReplySchema),
    addRepayment: post("/loans/:id/repayments", "Record a repayment", newRepaymentSchema, repaymentReplySchema),
    collectRepayments: post(
        "/groups/:groupId/collections",
        "Record several repayments",
        newCollectionSchema,
        batchReplySchema
    ),
    setOffLoan: post("/loans/:id/set-offs", "Set savings against a loan", newSetOffSchema, repaymentReplySchema),
    writeOffLoan: post("/loans/:id/write-offs", "Write a loan off", newWriteOffSchema, repaymentReplySchema),
    adjustInterest: post(
        "/loans/:id/interest-adjustments",
        "Replace an instalment's interest",
        newInterestAdjustmentSchema,
        entryReplySchema
    ),

    addMeeting: post("/groups/:groupId/meetings", "Schedule a meeting", newMeetingSchema, meetingReplySchema),
    editMeeting: patch("/meetings/:id", "Edit, record or cancel a meeting", meetingChangesSchema, meetingReplySchema),

    addActivity: post("/groups/:groupId/activities", "Add an activity", newActivitySchema, activityReplySchema),
    editActivity: patch("/activities/:id", "Edit an activity", activityChangesSchema, activityReplySchema),
    addActivityEntry: post(
        "/activities/:id/entries",
        "Record an activity's income or expense",
        newActivityEntrySchema,
        entryReplySchema
    ),

    voidEntry: post("/entries/:id/void", "Void an entry of any kind", voidSchema, entryReplySchema),
    voidBatch: post(
        "/groups/:groupId/batches/:batchId/void",
        "Void every entry of one write",
        voidSchema,
        batchReplySchema
    ),
    voidContribution: post("/contributions/:id/void", "Void a contribution", voidSchema, contributionReplySchema),
    voidTransaction: post(
        "/transactions/:id/void",
        "Void a transaction and its record",
        voidSchema,
        transactionReplySchema
    ),
    voidLoan: post("/loans/:id/void", "Void a loan", voidSchema, loanDetailReplySchema),
    voidRepayment: post("/repayments/:id/void", "Void a repayment", voidSchema, repaymentReplySchema),

    correctEntry: post("/entries/:id/correct", "Correct an entry of any kind", correctionSchema, entryReplySchema),
    correctContribution: post(
        "/contributions/:id/correct",
        "Correct a contribution",
        correctionSchema,
        contributionReplySchema
    ),
    correctTransaction: post(
        "/transactions/:id/correct",
        "Correct a transaction",
        correctionSchema,
        transactionReplySchema
    ),
    correctLoan: post("/loans/:id/correct", "Correct a loan", correctionSchema, loanDetailReplySchema),
    correctRepayment: post("/repayments/:id/correct", "Correct a repayment", correctionSchema, repaymentReplySchema),
};

type WriteRoutes = typeof writeRoutes;
export type CommandName = keyof WriteRoutes;
export type CommandBody<Name extends CommandName> = z.output<WriteRoutes[Name]["input"]>;
export type CommandParams<Name extends CommandName> = Omit<PathParams<WriteRoutes[Name]["path"]>, "groupId">;
export type WriteReply<Name extends CommandName> = z.output<WriteRoutes[Name]["reply"]>;

/**
 * One write, as the phone queues it and the server judges it. `id` is its idempotency key and, unless the body
 * brings one, the id of the record or batch that it creates. For `createGroup`, `groupId` is the new group's id.
 */
export type Command<Name extends CommandName = CommandName> = {
    [Each in Name]: { id: Id; name: Each; groupId: Id; params: CommandParams<Each>; body: CommandBody<Each> };
}[Name];
