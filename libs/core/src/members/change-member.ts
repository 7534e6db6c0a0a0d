import type { CommandBody, Id, IsoDate, Member } from "@shg/types";
import { mustFind } from "../books/lookup";
import type { Draft } from "../commands/draft";
import { editRecord } from "../commands/edit-record";
import { checkNotFuture } from "../commands/record-entry";
import { parsePhone } from "../input/phone";
import { openLoansOf } from "../loans/standing";
import { invalidField, Refusal } from "../refusal";
import { hasEverSaved, isSaver } from "./savers";

/** Undefined leaves the phone as it is; null or blank means that she has none. */
export function storedPhone(typed: string | null | undefined): string | null | undefined {
    if (typed === undefined || typed === null) return typed;
    const phone = parsePhone(typed);
    if (phone.ok) return phone.value;
    if (phone.problem === "empty") return null;
    throw invalidField("phone", "not a mobile number");
}

export function checkMember(draft: Draft, member: Member): void {
    const members = [...draft.books.members.values()];
    checkNotFuture(draft, member.joinDate, "joinDate");
    if (!members.some(({ role, active, phone }) => role === "officer" && active && phone)) {
        throw new Refusal("last_officer");
    }
    if (member.role === "officer" && member.active && !member.phone) {
        throw invalidField("phone", "an officer needs a phone number");
    }
}

export function checkPhonesUnique({ books, records }: Draft): void {
    for (const member of records) {
        if (member.kind !== "member" || !member.phone) continue;
        if ([...books.members.values()].some(({ id, phone }) => id !== member.id && phone === member.phone)) {
            throw new Refusal("phone_taken", { field: "phone" });
        }
    }
}

function absencesAfter(member: Member, willSave: boolean, date: IsoDate): Member["absences"] {
    const { absences, joinDate } = member;
    if (willSave === isSaver(member)) return absences;
    const last = absences[absences.length - 1];
    const earliest = last?.to ?? last?.from ?? (willSave ? date : joinDate);
    if (date < earliest) throw new Refusal("before_start", { field: "effectiveDate", date: earliest });
    if (!willSave) return [...absences, { from: date, to: null }];
    return absences.map((absence) => (absence === last ? { ...absence, to: date } : absence));
}

export function changeMember(draft: Draft, id: Id, { effectiveDate, ...changes }: CommandBody<"editMember">): Id {
    const { books } = draft;
    const member = mustFind(books, "member", id);
    const date = effectiveDate ?? draft.today;
    checkNotFuture(draft, date, "effectiveDate");
    const willSave = (changes.active ?? member.active) && (changes.saves ?? member.saves);
    // A bookkeeper who starts saving owes nothing for the months in which she only kept the books.
    const isFirstSaving = willSave && !hasEverSaved(member) && member.openingSavings + member.openingArrears === 0;
    const joinDate = changes.joinDate ?? (isFirstSaving ? date : undefined);
    const absences = absencesAfter(member, willSave, date);
    editRecord(draft, member, { ...changes, joinDate, phone: storedPhone(changes.phone) }, { absences });
    checkMember(draft, mustFind(books, "member", id));
    if (member.active && changes.active === false && openLoansOf(books, id).length > 0) {
        throw new Refusal("has_outstanding_loan", { memberId: id });
    }
    return id;
}
