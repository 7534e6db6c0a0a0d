import { type ChangeReply, limits, type ReadQuery, type ReadReply } from "@shg/types";
import { CASH } from "../books/entries";
import { mustFind } from "../books/lookup";
import { parsePeriod } from "../dates/period";
import { type Change, changesOf } from "../history/changes";
import { differencesBetween } from "../history/corrections";
import { historyFiguresOf } from "../history/figures";
import { visibleMember } from "../members/privacy";
import { balanceSheetOf, incomeAndExpensesOf, receiptsAndPaymentsOf } from "../statements/statements";
import type { Reading } from "./reading";
import { unknownCursor } from "./pages";

export function historyFiguresReply({ books }: Reading, { account, period }: ReadQuery<"historyFigures">) {
    if (account !== undefined && account !== CASH) mustFind(books, "bankAccount", account, "account");
    return historyFiguresOf(books, account, period === undefined ? undefined : parsePeriod(period));
}

export function statementsReply({ books }: Reading, query: ReadQuery<"statements">): ReadReply<"statements"> {
    const period = parsePeriod(query.period);
    return {
        period: period.key,
        from: period.from,
        to: period.to,
        receiptsAndPayments: receiptsAndPaymentsOf(books, period),
        incomeAndExpenses: incomeAndExpensesOf(books, period),
        balanceSheet: balanceSheetOf(books, period),
    };
}

function changeReply({ viewing }: Reading, change: Change): ChangeReply {
    const { type, at, authorId } = change;
    if (change.type === "edit") {
        const { record } = change;
        const { audit } = record.kind === "member" ? visibleMember(record, viewing) : record;
        const fields = audit
            .filter((item) => item.at === at && item.authorId === authorId)
            .map(({ field, earlier, value, effectiveMonth }) => ({ field, earlier, value, effectiveMonth }));
        return { type, at, authorId, recordIds: [record.id], reason: null, fields };
    }
    if (change.type === "correction") {
        const { earlier, entry } = change;
        const fields = differencesBetween(earlier, entry);
        return { type, at, authorId, recordIds: [earlier.id, entry.id], reason: earlier.void?.reason ?? null, fields };
    }
    const reason = type === "void" ? (change.entry.void?.reason ?? null) : null;
    return { type, at, authorId, recordIds: change.entries.map(({ id }) => id).sort(), reason, fields: [] };
}

export function auditTrailReply(reading: Reading, { type, cursor }: ReadQuery<"auditTrail">): ReadReply<"auditTrail"> {
    if (cursor && !/^[\dTZ:.-]+_[\w-]+$/.test(cursor)) {
        throw unknownCursor();
    }
    const rest = changesOf(reading.books, type).filter(({ key }) => !cursor || key < cursor);
    const page = rest.slice(0, limits.pageSize);
    return {
        items: page.map((change) => changeReply(reading, change)),
        next: rest.length > page.length ? (page[page.length - 1]?.key ?? null) : null,
    };
}
