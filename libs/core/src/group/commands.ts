import { type Group, type Id, limits } from "@shg/types";
import { derivedId, type Draft, type Handlers } from "../commands/draft";
import { auditOf, editRecord } from "../commands/edit-record";
import { checkNotFuture } from "../commands/record-entry";
import { monthOf, shiftMonth } from "../dates/months";
import { newMember } from "../members/new-member";
import { Refusal } from "../refusal";
import { latestTermsOf, termsChangedFrom, termsIn, type TermValues } from "./terms";

export const creatorIdOf = (groupId: Id): Id => derivedId(groupId, "creator");

function checkDates(draft: Draft): void {
    const { formationDate, booksStartDate } = draft.books.group;
    checkNotFuture(draft, formationDate, "formationDate");
    checkNotFuture(draft, booksStartDate, "booksStartDate");
    if (booksStartDate < formationDate) {
        throw new Refusal("before_start", { field: "booksStartDate", date: formationDate });
    }
}

function changedTerms(draft: Draft, group: Group, values: Partial<TermValues>, effectiveMonth: string): Partial<Group> {
    if (effectiveMonth > shiftMonth(draft.today, limits.monthsAhead)) {
        throw new Refusal("too_far_ahead", { field: "effectiveMonth" });
    }
    const inForce = auditOf(draft, termsIn(group, effectiveMonth), values);
    // Restating today's figure still undoes a change that was set for a later month.
    const overridden = auditOf(draft, latestTermsOf(group), values).filter(
        ({ field }) => !inForce.some((item) => item.field === field)
    );
    return {
        terms: termsChangedFrom(group, effectiveMonth, values),
        audit: [...group.audit, ...[...inForce, ...overridden].map((item) => ({ ...item, effectiveMonth }))],
    };
}

export const groupCommands = {
    createGroup(draft, body) {
        const { formationDate, monthlySaving, penaltyAmount, meetingDay } = body;
        draft.put({
            kind: "group",
            id: draft.newId,
            ...draft.creationStamp,
            audit: [],
            name: body.name,
            formationDate,
            address: body.address ?? "",
            village: body.village ?? "",
            booksStartDate: body.booksStartDate ?? formationDate,
            startMonthSaved: body.startMonthSaved ?? false,
            movedIn: body.movedIn ?? false,
            openingCash: body.openingCash ?? 0,
            openingGrants: body.openingGrants ?? 0,
            terms: [{ fromMonth: monthOf(formationDate), monthlySaving, penaltyAmount, meetingDay }],
        });
        checkDates(draft);
        const creator = { name: body.creatorName || "Officer", joinDate: draft.today, saves: false };
        draft.put(newMember(draft, draft.authorId, { ...creator, role: "officer", phone: draft.actor.phone }));
        return draft.newId;
    },

    editGroup(draft, { monthlySaving, penaltyAmount, meetingDay, effectiveMonth, movedIn, ...changes }) {
        const { group } = draft.books;
        const fromMonth = effectiveMonth ?? shiftMonth(draft.today, 1);
        const { formationDate = group.formationDate } = changes;
        // The books cannot start before the group did.
        const isStartOvertaken = formationDate > group.booksStartDate;
        editRecord(
            draft,
            group,
            {
                ...changes,
                booksStartDate: changes.booksStartDate ?? (isStartOvertaken ? changes.formationDate : undefined),
            },
            {
                ...changedTerms(
                    draft,
                    { ...group, formationDate },
                    { monthlySaving, penaltyAmount, meetingDay },
                    fromMonth
                ),
                movedIn: movedIn ?? group.movedIn,
            }
        );
        checkDates(draft);
        return group.id;
    },
} satisfies Partial<Handlers>;
