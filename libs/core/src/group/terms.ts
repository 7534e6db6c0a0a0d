import type { Group, IsoDate, IsoMonth, Terms } from "@shg/types";
import { dayInMonth, monthOf, shiftMonth } from "../dates/months";

export type TermValues = Omit<Terms, "fromMonth">;

export function termsIn({ terms }: Group, month: IsoMonth): Terms {
    let inForce = terms[0];
    for (const candidate of terms) if (candidate.fromMonth <= month) inForce = candidate;
    return inForce;
}

export const latestTermsOf = ({ terms }: Group): Terms => terms[terms.length - 1] ?? terms[0];

export function meetingDateIn(group: Group, month: IsoMonth): IsoDate {
    return dayInMonth(month, termsIn(group, month).meetingDay);
}

/** The first meeting day that the opening figures do not already cover. */
export function firstMeetingDateOf(group: Group): IsoDate {
    const inStartMonth = meetingDateIn(group, monthOf(group.booksStartDate));
    const isCovered = group.startMonthSaved || inStartMonth < group.booksStartDate;
    return isCovered ? meetingDateIn(group, shiftMonth(group.booksStartDate, 1)) : inStartMonth;
}

function changed(terms: Terms, changes: Partial<TermValues>): Terms {
    return {
        fromMonth: terms.fromMonth,
        monthlySaving: changes.monthlySaving ?? terms.monthlySaving,
        penaltyAmount: changes.penaltyAmount ?? terms.penaltyAmount,
        meetingDay: changes.meetingDay ?? terms.meetingDay,
    };
}

const isSameTerms = (first: Terms, second: Terms) =>
    first.monthlySaving === second.monthlySaving &&
    first.penaltyAmount === second.penaltyAmount &&
    first.meetingDay === second.meetingDay;

/** A formation date that was moved earlier brings months that only the first terms cover, and a change must spare them. */
function termsSinceFormation({ terms: [first, ...rest], formationDate }: Group): Terms[] {
    const formationMonth = monthOf(formationDate);
    return [formationMonth < first.fromMonth ? { ...first, fromMonth: formationMonth } : first, ...rest];
}

/** The changed values hold from the month on, over any later change; the months before it stay as they were. */
export function termsChangedFrom(group: Group, fromMonth: IsoMonth, changes: Partial<TermValues>): Group["terms"] {
    const all = termsSinceFormation(group);
    const [first = group.terms[0], ...rest] = [
        ...all.filter((terms) => terms.fromMonth < fromMonth),
        changed({ ...termsIn(group, fromMonth), fromMonth }, changes),
        ...all.filter((terms) => terms.fromMonth > fromMonth).map((terms) => changed(terms, changes)),
    ];
    return [first, ...rest.filter((terms, position) => !isSameTerms(terms, rest[position - 1] ?? first))];
}
