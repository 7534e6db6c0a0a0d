import type { CommandBody, Entry, EntryKind, Id } from "@shg/types";
import { checkAccountsOpen } from "../accounts/checks";
import { isStanding, movesMoney } from "../books/entries";
import { latestOf, mustFindEntry } from "../books/lookup";
import type { Draft, Handlers } from "../commands/draft";
import { recordEntry } from "../commands/record-entry";
import { standingRepaymentsOf } from "../loans/checks";
import { Refusal } from "../refusal";
import { correctedFacts } from "./corrected-facts";

type Accepts = (entry: Entry) => boolean;

function strikeOut(draft: Draft, entry: Entry, reason: string, replacedBy?: Id): void {
    checkAccountsOpen(draft.books, entry);
    draft.put({ ...entry, void: { reason, ...draft.changeStamp }, ...(replacedBy && { replacedBy }) });
}

/** Void and Correct act on the latest replacement, so the later of two officers' corrections stands. */
function targetOf({ books }: Draft, id: Id, accepts: Accepts): Entry {
    const entry = latestOf(books, mustFindEntry(books, id));
    if (!accepts(entry)) throw new Refusal("not_found");
    return entry;
}

function voiding(accepts: Accepts) {
    return (draft: Draft, { reason }: CommandBody<"voidEntry">, { id }: { id: string }): Id => {
        const entry = targetOf(draft, id, accepts);
        if (!isStanding(entry)) return entry.id;
        if (entry.kind === "loan" && standingRepaymentsOf(draft.books, entry).length > 0) {
            throw new Refusal("has_repayments", { loanId: entry.id });
        }
        strikeOut(draft, entry, reason);
        return entry.id;
    };
}

function correcting(accepts: Accepts) {
    return (draft: Draft, body: CommandBody<"correctEntry">, { id }: { id: string }): Id => {
        const { id: _id, confirmDuplicate: _confirmed, reason, ...changes } = body;
        const entry = targetOf(draft, id, accepts);
        if (!isStanding(entry)) throw new Refusal("already_voided");
        const facts = correctedFacts(draft.books, entry, changes);
        // The replacement first: an adjustment is checked against the loan as it stood.
        recordEntry(draft, facts);
        strikeOut(draft, entry, reason, draft.newId);
        return draft.newId;
    };
}

const anyKind: Accepts = () => true;
const ofKind =
    (kind: EntryKind): Accepts =>
    (entry) =>
        entry.kind === kind;

export const mistakeCommands = {
    voidEntry: voiding(anyKind),
    voidContribution: voiding(ofKind("contribution")),
    voidTransaction: voiding(movesMoney),
    voidLoan: voiding(ofKind("loan")),
    voidRepayment: voiding(ofKind("repayment")),

    voidBatch(draft, { reason }, { batchId }) {
        const entries = draft.books.entriesOfBatch(batchId);
        if (entries.length === 0) throw new Refusal("not_found");
        for (const entry of entries.filter(isStanding)) strikeOut(draft, entry, reason);
        return batchId;
    },

    correctEntry: correcting(anyKind),
    correctContribution: correcting(ofKind("contribution")),
    correctTransaction: correcting(movesMoney),
    correctLoan: correcting(ofKind("loan")),
    correctRepayment: correcting(ofKind("repayment")),
} satisfies Partial<Handlers>;
