import type { CommandName } from "@shg/types";
import { deposit, groupForm, lastYear, loanTerms, type SampleIds, thisMonth, today } from "./sample-group";

/** For each write, a body that a furnished group accepts, naming as many of its records as the route can. */
export function sampleBodies(ids: SampleIds): Record<CommandName, object> {
    const inBank = { date: today, mode: "bank", bankAccountId: ids.account };
    const reason = "Written by mistake";
    return {
        createGroup: groupForm,
        editGroup: { village: "Wadgaon" },
        addMember: { name: "Sunita", joinDate: today, phone: "98220 12345" },
        editMember: { address: "Near the school" },
        leaveGroup: { ...inBank, settlements: [], payout: 40_00 },
        addContribution: { memberId: ids.member, type: "saving", month: thisMonth, amount: 100_00, ...inBank },
        saveSheet: { ...inBank, rows: [{ memberId: ids.member, amount: 100_00, penalty: 10_00 }] },
        payOutSavings: { memberId: ids.member, amount: 10_00, ...inBank },
        shareProfit: { amount: 10_00, basis: "equal", shares: [{ memberId: ids.member, amount: 10_00 }], ...inBank },
        addBankAccount: { bankName: "State Bank", accountLast4: "1234" },
        editBankAccount: { branch: "Wadgaon" },
        addTransaction: { ...deposit(5_00), kind: "transfer", from: "cash", to: ids.account },
        checkBalance: { accountId: ids.account, counted: 500_00, date: today },
        addLoan: { ...loanTerms, memberId: ids.member, mode: "bank", bankAccountId: ids.account },
        addRepayment: { amount: 41_20, ...inBank },
        collectRepayments: { ...inBank, rows: [{ loanId: ids.loan, amount: 41_20 }] },
        setOffLoan: { amount: 20_00, date: today },
        writeOffLoan: { date: today, reason },
        adjustInterest: { index: 1, interest: 0, reason },
        addMeeting: { date: today, time: "11:00", status: "held", attendeeIds: [ids.member] },
        editMeeting: { status: "held", attendeeIds: [ids.member], agenda: [{ item: "Loans", decision: "None" }] },
        addActivity: { name: "Papad", category: "other", startDate: lastYear, memberIds: [ids.member] },
        editActivity: { memberIds: [ids.member] },
        addActivityEntry: { type: "income", amount: 5_00, ...inBank },
        voidEntry: { reason },
        voidBatch: { reason },
        voidContribution: { reason },
        voidTransaction: { reason },
        voidLoan: { reason },
        voidRepayment: { reason },
        correctEntry: { reason, mode: "bank", bankAccountId: ids.account },
        correctContribution: { reason, memberId: ids.borrower },
        correctTransaction: { reason, to: ids.account },
        correctLoan: { reason, memberId: ids.member },
        correctRepayment: { reason, loanId: ids.loan },
    };
}

/** The record that `:id` names, by the path's first part. */
export function sampleRecordIds(ids: SampleIds): Record<string, string> {
    return {
        members: ids.member,
        "bank-accounts": ids.account,
        loans: ids.loan,
        meetings: ids.meeting,
        activities: ids.activity,
        entries: ids.contribution,
        contributions: ids.contribution,
        transactions: ids.transaction,
        repayments: ids.repayment,
    };
}

/** Values of the other path parameters and of the required query parameters, by name. */
export function sampleParameters(ids: SampleIds): Record<string, string> {
    return { groupId: ids.group, batchId: ids.batch, month: thisMonth, type: "savings", period: thisMonth };
}
