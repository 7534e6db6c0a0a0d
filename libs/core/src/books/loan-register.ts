import type { Entry, Id, InterestAdjustment, Loan, Repayment } from "@shg/types";
import { type LoanReplay, replayLoan } from "../loans/replay";
import type { Balances } from "./balances";
import { isStanding, originOf } from "./entries";
import { type Post, postSplit } from "./postings";

export type LoanEntry = Repayment | InterestAdjustment;

function postReplay({ loan, splits }: LoanReplay, post: Post): void {
    for (const [repayment, split] of splits) postSplit(loan, repayment, split, post);
}

/** Keeps each loan's replay, and its interest and principal in the balances, in step with its entries. */
export class LoanRegister {
    /** The latest version of each loan, voided or not, by origin id. */
    readonly loans = new Map<Id, Loan>();
    private readonly entries = new Map<Id, LoanEntry[]>();
    private readonly replays = new Map<Id, LoanReplay>();
    private readonly stale = new Set<Id>();
    private readonly balances: Balances;

    constructor(balances: Balances) {
        this.balances = balances;
    }

    add(entry: Entry): void {
        if (entry.kind === "loan" && !entry.replacedBy) {
            this.loans.set(originOf(entry), entry);
            this.stale.add(originOf(entry));
        } else if (entry.kind === "repayment" || entry.kind === "interestAdjustment") {
            const siblings = this.entries.get(entry.loanId);
            if (siblings) siblings.push(entry);
            else this.entries.set(entry.loanId, [entry]);
            this.stale.add(entry.loanId);
        }
    }

    delete(entry: Entry): void {
        if (entry.kind === "loan" && this.loans.get(originOf(entry)) === entry) {
            this.loans.delete(originOf(entry));
            this.stale.add(originOf(entry));
        } else if (entry.kind === "repayment" || entry.kind === "interestAdjustment") {
            const siblings = this.entries.get(entry.loanId);
            siblings?.splice(siblings.lastIndexOf(entry), 1);
            this.stale.add(entry.loanId);
        }
    }

    entriesOf(originId: Id): readonly LoanEntry[] {
        return this.entries.get(originId) ?? [];
    }

    replayOf(originId: Id): LoanReplay | undefined {
        this.catchUp();
        return this.replays.get(originId);
    }

    /** Replays wait until they are asked for, so that a loan loaded with sixty repayments is replayed once. */
    catchUp(): void {
        if (this.stale.size === 0) return;
        for (const originId of this.stale) {
            const earlier = this.replays.get(originId);
            if (earlier) postReplay(earlier, this.balances.unpost);
            this.replays.delete(originId);
            const loan = this.loans.get(originId);
            if (!loan || !isStanding(loan)) continue;
            const replay = replayLoan(loan, this.entriesOf(originId));
            this.replays.set(originId, replay);
            postReplay(replay, this.balances.post);
        }
        this.stale.clear();
    }
}
