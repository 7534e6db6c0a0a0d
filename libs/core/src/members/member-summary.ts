import type { IsoDate, Member, MemberSummary } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding } from "../books/entries";
import { monthOf } from "../dates/months";
import { openLoansOf, outstandingOf } from "../loans/standing";
import { sumOf } from "../money/sum";
import { arrearsBefore } from "../savings/dues";

export function memberSummaryOf(books: Books, member: Member, today: IsoDate): MemberSummary {
    return {
        saved: books.balance(member.id),
        penaltiesPaid: sumOf(books.entriesOfMember(member.id), (entry) =>
            entry.kind === "contribution" && entry.type === "penalty" && isStanding(entry) ? entry.amount : 0
        ),
        loanOutstanding: sumOf(openLoansOf(books, member.id), (loan) => outstandingOf(books, loan)),
        arrears: arrearsBefore(books, member, monthOf(today)),
    };
}
