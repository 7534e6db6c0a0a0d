import type { CommandName, Id, WriteReply } from "@shg/types";
import type { Books } from "../books/books";
import { mustFind, mustFindEntry } from "../books/lookup";
import { batchReply, entryReply, loanDetailReply, repaymentReply, transactionReply } from "./entry-replies";
import type { Reading, Viewer } from "./reading";
import { activityReply, bankAccountReply, groupReply, meetingReply, memberReply } from "./record-replies";

const member = (reading: Reading, id: Id) => memberReply(reading, mustFind(reading.books, "member", id));
const account = (reading: Reading, id: Id) => bankAccountReply(reading, mustFind(reading.books, "bankAccount", id));
const meeting = (reading: Reading, id: Id) => meetingReply(reading, mustFind(reading.books, "meeting", id));
const activity = (reading: Reading, id: Id) => activityReply(reading, mustFind(reading.books, "activity", id));
const entry = (reading: Reading, id: Id) => entryReply(reading, mustFindEntry(reading.books, id));
const transaction = (reading: Reading, id: Id) => transactionReply(reading, mustFindEntry(reading.books, id));
const contribution = (reading: Reading, id: Id) => entryReply(reading, mustFind(reading.books, "contribution", id));
const loan = (reading: Reading, id: Id) => loanDetailReply(reading, mustFind(reading.books, "loan", id));
const repayment = (reading: Reading, id: Id) => repaymentReply(reading, mustFind(reading.books, "repayment", id));

function sheet(reading: Reading, id: Id) {
    const contributions = reading.books.entriesOfBatch(id).filter((found) => found.kind === "contribution");
    return { id, contributions: contributions.map((found) => entryReply(reading, found)) };
}

const presenters: { [Name in CommandName]: (reading: Reading, resultId: Id) => WriteReply<Name> } = {
    createGroup: groupReply,
    editGroup: groupReply,
    addMember: member,
    editMember: member,
    leaveGroup: member,
    addContribution: contribution,
    saveSheet: sheet,
    payOutSavings: entry,
    shareProfit: batchReply,
    addBankAccount: account,
    editBankAccount: account,
    addTransaction: transaction,
    checkBalance: entry,
    addLoan: loan,
    addRepayment: repayment,
    collectRepayments: batchReply,
    setOffLoan: repayment,
    writeOffLoan: repayment,
    adjustInterest: entry,
    addMeeting: meeting,
    editMeeting: meeting,
    addActivity: activity,
    editActivity: activity,
    addActivityEntry: entry,
    voidEntry: entry,
    voidBatch: batchReply,
    voidContribution: contribution,
    voidTransaction: transaction,
    voidLoan: loan,
    voidRepayment: repayment,
    correctEntry: entry,
    correctContribution: contribution,
    correctTransaction: transaction,
    correctLoan: loan,
    correctRepayment: repayment,
};

/** The record as it now stands. An officer who has just given up her place still gets her answer, as a member would. */
export function writeReply<Name extends CommandName>(
    books: Books,
    name: Name,
    resultId: Id,
    viewer: Viewer
): WriteReply<Name> {
    const viewing = books.activeMemberWithPhone(viewer.phone) ?? { id: "", role: "member" };
    return presenters[name]({ books, viewer, viewing }, resultId);
}
