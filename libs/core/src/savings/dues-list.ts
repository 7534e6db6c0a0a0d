import type { DuesList, DuesRow, IsoDate, Member } from "@shg/types";
import type { Books } from "../books/books";
import { monthOf } from "../dates/months";
import { loanFiguresOf, openLoansOf } from "../loans/standing";
import { isSaver, membersInOrder } from "../members/savers";
import { sumOf } from "../money/sum";
import { remainingFor, unpaidMonthsBefore } from "./dues";
import { openPenaltiesOf } from "./penalties";

function duesRowOf(books: Books, member: Member, today: IsoDate): DuesRow {
    const month = monthOf(today);
    const unpaidMonths = unpaidMonthsBefore(books, member, month);
    const arrears = sumOf(unpaidMonths, ({ unpaid }) => unpaid);
    const thisMonth = isSaver(member) ? remainingFor(books, member, month) : 0;
    const instalments = sumOf(openLoansOf(books, member.id), (loan) => loanFiguresOf(books, loan, today).dueThisMonth);
    return {
        memberId: member.id,
        name: member.name,
        arrears,
        thisMonth,
        instalments,
        total: arrears + thisMonth + instalments,
        penaltiesSuggested: sumOf(openPenaltiesOf(books, member, month, today), ({ amount }) => amount),
        unpaidMonths: [...unpaidMonths],
    };
}

/** Who owes what by the end of this month, the largest first. */
export function duesListOf(books: Books, today: IsoDate): DuesList {
    const rows = membersInOrder(books)
        .map((member) => duesRowOf(books, member, today))
        .filter(({ total }) => total > 0)
        .sort((first, second) => second.total - first.total);
    const total = (field: keyof DuesList["totals"]) => sumOf(rows, (row) => row[field]);
    return {
        rows,
        totals: {
            arrears: total("arrears"),
            thisMonth: total("thisMonth"),
            instalments: total("instalments"),
            total: total("total"),
            penaltiesSuggested: total("penaltiesSuggested"),
        },
    };
}
