import { type Entry, monthSchema, type ReadName, type ReadParams, type ReadQuery, type ReadReply } from "@shg/types";
import type { Books } from "../books/books";
import { byDate } from "../books/entries";
import { mustFind } from "../books/lookup";
import { validated } from "../commands/validate";
import { parsePeriod, periodContaining } from "../dates/period";
import { summaryOf } from "../group/summary";
import { Refusal } from "../refusal";
import { reportOf } from "../reports/report";
import { duesListOf } from "../savings/dues-list";
import { registerOf } from "../savings/register";
import { sheetRowsOf } from "../savings/sheet";
import { entryReply, loanDetailReply, loanReply, transactionKindOf, transactionReply } from "./entry-replies";
import { auditTrailReply, historyFiguresReply, statementsReply } from "./history-replies";
import { pageOfEntries, pageOfRecords } from "./pages";
import { passbookReply } from "./passbook-reply";
import type { Reading, Viewer } from "./reading";
import { activityReply, bankAccountReply, groupReply, meetingReply, memberReply } from "./record-replies";

type Readers = {
    [Name in ReadName]: (reading: Reading, params: ReadParams<Name>, query: ReadQuery<Name>) => ReadReply<Name>;
};

const readers: Readers = {
    group: groupReply,
    summary: ({ books, viewer }) => summaryOf(books, viewer.today),

    members: (reading, _, { cursor }) =>
        pageOfRecords(reading.books.members.values(), cursor, (member) => memberReply(reading, member)),
    member: (reading, { id }) => memberReply(reading, mustFind(reading.books, "member", id)),
    passbook: (reading, { id }, { cursor }) => passbookReply(reading, id, cursor),
    contributions: (reading, _, query) =>
        pageOfEntries(
            reading.books,
            query,
            (entry) => entry.kind === "contribution",
            (entry) => entryReply(reading, entry)
        ),
    savingsSheet: ({ books, viewer }, { month }) => ({
        rows: sheetRowsOf(books, validated(monthSchema, month, "month"), viewer.today),
    }),
    savingsRegister: ({ books, viewer: { today } }, _, { period }) =>
        registerOf(books, period ? parsePeriod(period) : periodContaining("financialYear", today), today),
    dues: ({ books, viewer }) => duesListOf(books, viewer.today),
    report: ({ books }, _, { type, period }) => reportOf(books, type, parsePeriod(period)),

    bankAccounts: (reading, _, { cursor }) =>
        pageOfRecords(reading.books.bankAccounts.values(), cursor, (account) => bankAccountReply(reading, account)),
    transactions(reading, _, query) {
        const { account, kind } = query;
        const isListed = (entry: Entry): entry is Entry => {
            const found = transactionKindOf(entry);
            return (
                found !== null &&
                (!kind || found === kind) &&
                (!account || entry.from === account || entry.to === account)
            );
        };
        return pageOfEntries(reading.books, query, isListed, (entry) => transactionReply(reading, entry));
    },
    historyFigures: (reading, _, query) => historyFiguresReply(reading, query),
    statements: (reading, _, query) => statementsReply(reading, query),
    auditTrail: (reading, _, query) => auditTrailReply(reading, query),
    entries: (reading, _, query) =>
        pageOfEntries(
            reading.books,
            query,
            (_entry): _entry is Entry => true,
            (entry) => entryReply(reading, entry)
        ),

    loans: (reading, _, query) =>
        pageOfEntries(
            reading.books,
            query,
            (entry) => entry.kind === "loan",
            (loan) => loanReply(reading, loan)
        ),
    loan: (reading, { id }) => loanDetailReply(reading, mustFind(reading.books, "loan", id)),

    meetings: (reading, _, { cursor }) =>
        pageOfRecords(reading.books.meetings.values(), cursor, (meeting) => meetingReply(reading, meeting)),
    meeting: (reading, { id }) => meetingReply(reading, mustFind(reading.books, "meeting", id)),
    activities: (reading, _, { cursor }) =>
        pageOfRecords(reading.books.activities.values(), cursor, (activity) => activityReply(reading, activity)),
    activity: (reading, { id }) => ({
        ...activityReply(reading, mustFind(reading.books, "activity", id)),
        entries: [...reading.books.entriesOfActivity(id)].sort(byDate).map((entry) => entryReply(reading, entry)),
    }),
};

/** The reply to one of `readRoutes`. Throws a `Refusal`. */
export function readReply<Name extends ReadName>(
    books: Books,
    name: Name,
    params: ReadParams<Name>,
    query: ReadQuery<Name>,
    viewer: Viewer
): ReadReply<Name> {
    const viewing = books.activeMemberWithPhone(viewer.phone);
    if (!viewing) throw new Refusal("forbidden");
    return readers[name]({ books, viewer, viewing }, params, query);
}
