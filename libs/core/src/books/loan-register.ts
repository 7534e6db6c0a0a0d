import type { Entry, Id, InterestAdjustment, IsoDate, Loan, Repayment } from "@shg/types";
import { type LoanReplay, replayLoan } from "../loans/replay";
import type { Archive, Totals } from "./archive";
import type { Balances } from "./balances";
import { byCreation, isStanding, loanIdOf, originOf } from "./entries";
import type { EntryIndex } from "./entry-index";
import { type Post, postSplit } from "./postings";

export type LoanEntry = Repayment | InterestAdjustment;

const isLoanEntry = (entry: Entry): entry is LoanEntry => "loanId" in entry;
const isLatestLoan = (entry: Entry): entry is Loan => entry.kind === "loan" && !entry.replacedBy;

function postReplay(replay: LoanReplay | undefined, post: Post): void {
    if (replay) for (const [repayment, split] of replay.splits) postSplit(replay.loan, repayment, split, post);
}

function replayIfStanding(loan: Loan | undefined, entries: readonly Entry[]): LoanReplay | undefined {
    return loan && isStanding(loan) ? replayLoan(loan, entries.filter(isLoanEntry)) : undefined;
}

/** Keeps each loan's replay, and its interest and principal in the balances, in step with its entries. */
export class LoanRegister {
    private known: Record<"now" | "archived", Map<Id, Loan>> | undefined;
    private readonly replays = new Map<Id, LoanReplay | undefined>();
    private readonly stale = new Set<Id>();

    constructor(
        private readonly archive: Archive,
        private readonly byLoan: EntryIndex,
        private readonly balances: Balances
    ) {}

    /** The latest version of each loan, voided or not, by origin id. */
    get loans(): Map<Id, Loan> {
        return this.knownLoans().now;
    }

    add(entry: Entry): void {
        if (isLatestLoan(entry)) this.loans.set(originOf(entry), entry);
        this.markStale(entry);
    }

    delete(entry: Entry): void {
        if (entry.kind === "loan" && this.loans.get(originOf(entry)) === entry) this.loans.delete(originOf(entry));
        this.markStale(entry);
    }

    entriesOf(originId: Id): readonly LoanEntry[] {
        return this.byLoan.get(originId).filter(isLoanEntry);
    }

    replayOf(originId: Id): LoanReplay | undefined {
        this.catchUp();
        return this.postedReplayOf(originId);
    }

    /** Known without a replay for an archived loan that has not changed. */
    closedOn(originId: Id): IsoDate | undefined {
        this.catchUp();
        if (this.replays.has(originId)) return this.replays.get(originId)?.closedOn;
        return this.archive.totals.closedLoans[originId];
    }

    closedLoans(): Totals["closedLoans"] {
        return Object.fromEntries([...this.loans.keys()].map((originId) => [originId, this.closedOn(originId)]));
    }

    /** Replays wait until they are asked for, so that a loan loaded with sixty repayments is replayed once. */
    catchUp(): void {
        if (this.stale.size === 0) return;
        for (const originId of this.stale) {
            postReplay(this.postedReplayOf(originId), this.balances.unpost);
            const replay = replayIfStanding(this.loans.get(originId), this.byLoan.get(originId));
            if (replay || this.knownLoans().archived.has(originId)) this.replays.set(originId, replay);
            else this.replays.delete(originId);
            postReplay(replay, this.balances.post);
        }
        this.stale.clear();
    }

    private knownLoans() {
        if (this.known) return this.known;
        const loans = this.archive.entries.where("kind", "loan").filter(isLatestLoan).sort(byCreation);
        const archived = new Map(loans.map((loan) => [originOf(loan), loan]));
        return (this.known = { now: new Map(archived), archived });
    }

    private markStale(entry: Entry): void {
        const originId = loanIdOf(entry);
        if (originId) this.stale.add(originId);
    }

    /** The replay that the balances hold. Until a loan changes, that is the one behind the archive's totals. */
    private postedReplayOf(originId: Id): LoanReplay | undefined {
        const archived = this.replays.has(originId) ? undefined : this.knownLoans().archived.get(originId);
        if (archived)
            this.replays.set(originId, replayIfStanding(archived, this.archive.entries.where("loanId", originId)));
        return this.replays.get(originId);
    }
}
