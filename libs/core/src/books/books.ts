import type {
    Activity,
    BankAccount,
    BookRecord,
    Entry,
    Group,
    Id,
    IsoDate,
    IsoMonth,
    Loan,
    Meeting,
    Member,
    Paise,
    RecordKind,
    RecordOf,
} from "@shg/types";
import type { LoanReplay } from "../loans/replay";
import { Balances, type ReadonlyTimeline } from "./balances";
import { isEntry } from "./entries";
import { EntryIndex } from "./entry-index";
import type { Head } from "./heads";
import { type LoanEntry, LoanRegister } from "./loan-register";
import { postRecord } from "./postings";
import { countUpTo } from "./timeline";

const isOfKind = <Kind extends RecordKind>(record: BookRecord | undefined, kind: Kind): record is RecordOf<Kind> =>
    record?.kind === kind;

/**
 * One group's records, indexed, with every balance kept up as records come and go. The order in which they arrive
 * makes no difference. Lists include voided entries, and are valid until the next change.
 */
export class Books {
    /** Rises with every change. */
    version = 0;

    private readonly entryById = new Map<Id, Entry>();
    private readonly editables = {
        group: new Map<Id, Group>(),
        member: new Map<Id, Member>(),
        bankAccount: new Map<Id, BankAccount>(),
        meeting: new Map<Id, Meeting>(),
        activity: new Map<Id, Activity>(),
    };
    private readonly balances = new Balances();
    private readonly loanRegister = new LoanRegister(this.balances);

    private readonly allEntries = () => this.entryById.values();
    private readonly byDay = new EntryIndex((entry) => entry.date, this.allEntries);
    private readonly byBatch = new EntryIndex((entry) => entry.batchId, this.allEntries);
    private readonly byMember = new EntryIndex(
        (entry) => ("memberId" in entry ? entry.memberId : null),
        this.allEntries
    );
    private readonly byActivity = new EntryIndex(
        (entry) => ("activityId" in entry ? entry.activityId : null),
        this.allEntries
    );
    private readonly indexes = [this.byDay, this.byBatch, this.byMember, this.byActivity];
    private readonly byMonthOfMember = new Map<Id, EntryIndex>();

    readonly members: ReadonlyMap<Id, Member> = this.editables.member;
    readonly bankAccounts: ReadonlyMap<Id, BankAccount> = this.editables.bankAccount;
    readonly meetings: ReadonlyMap<Id, Meeting> = this.editables.meeting;
    readonly activities: ReadonlyMap<Id, Activity> = this.editables.activity;
    readonly entries: ReadonlyMap<Id, Entry> = this.entryById;
    /** The latest version of each loan, by origin id: the id that its repayments carry. */
    readonly loans: ReadonlyMap<Id, Loan> = this.loanRegister.loans;

    private readonly tables: ReadonlyMap<Id, BookRecord>[] = [...Object.values(this.editables), this.entryById];

    constructor(records: Iterable<BookRecord> = []) {
        for (const record of records) this.put(record);
    }

    get hasGroup(): boolean {
        return this.editables.group.size > 0;
    }

    get group(): Group {
        const [group] = this.editables.group.values();
        if (!group) throw new Error("These books hold no group yet");
        return group;
    }

    get size(): number {
        return this.tables.reduce((size, table) => size + table.size, 0);
    }

    *records(): IterableIterator<BookRecord> {
        for (const table of this.tables) yield* table.values();
    }

    record(id: Id): BookRecord | undefined {
        return this.tables.find((table) => table.has(id))?.get(id);
    }

    find<Kind extends RecordKind>(kind: Kind, id: Id): RecordOf<Kind> | undefined {
        const record = this.record(id);
        return isOfKind(record, kind) ? record : undefined;
    }

    activeMemberWithPhone(phone: string): Member | undefined {
        for (const member of this.members.values()) if (member.phone === phone && member.active) return member;
        return undefined;
    }

    entriesOn(date: IsoDate): readonly Entry[] {
        return this.byDay.get(date);
    }

    /** The days that have entries, both ends included, oldest first. */
    daysWithEntries(from: IsoDate, to: IsoDate): IsoDate[] {
        const days = this.byDay.sortedKeys();
        const first = countUpTo(days, from);
        return days.slice(days[first - 1] === from ? first - 1 : first, countUpTo(days, to));
    }

    /** Day by day, in no order within a day. */
    entriesBetween(from: IsoDate, to: IsoDate): Entry[] {
        const entries: Entry[] = [];
        for (const day of this.daysWithEntries(from, to)) for (const entry of this.entriesOn(day)) entries.push(entry);
        return entries;
    }

    entriesOfBatch(batchId: Id): readonly Entry[] {
        return this.byBatch.get(batchId);
    }

    /** Those that name her. A repayment names its loan instead, unless it is a set-off. */
    entriesOfMember(memberId: Id): readonly Entry[] {
        return this.byMember.get(memberId);
    }

    /** Her contributions and waivers that cover the month. */
    entriesCovering(memberId: Id, month: IsoMonth): readonly Entry[] {
        let index = this.byMonthOfMember.get(memberId);
        if (!index) {
            index = new EntryIndex(
                (entry) => ("month" in entry ? entry.month : null),
                () => this.entriesOfMember(memberId)
            );
            this.byMonthOfMember.set(memberId, index);
        }
        return index.get(month);
    }

    entriesOfActivity(activityId: Id): readonly Entry[] {
        return this.byActivity.get(activityId);
    }

    entriesOfLoan(originId: Id): readonly LoanEntry[] {
        return this.loanRegister.entriesOf(originId);
    }

    /** Undefined for a voided loan. */
    replayOf(originId: Id): LoanReplay | undefined {
        return this.loanRegister.replayOf(originId);
    }

    timeline(head: Head): ReadonlyTimeline {
        this.loanRegister.catchUp();
        return this.balances.of(head);
    }

    /** Now, or at the end of a day. */
    balance(head: Head, date?: IsoDate): Paise {
        return date === undefined ? this.timeline(head).total : this.timeline(head).atEndOf(date);
    }

    /** Adds the record or replaces the one with its id, and gives the one replaced. */
    put(record: BookRecord): BookRecord | undefined {
        const table = this.tableOf(record);
        const earlier = table.get(record.id);
        if (earlier) this.track(earlier, "delete");
        table.set(record.id, record);
        this.track(record, "add");
        return earlier;
    }

    /** Puts the records, and gives the function that takes them out again. Undo the last applied first. */
    apply(records: readonly BookRecord[]): () => void {
        const steps = records.map((record) => ({ record, earlier: this.put(record) }));
        return () => {
            for (const { record, earlier } of steps.splice(0).reverse()) {
                if (earlier) {
                    this.put(earlier);
                } else {
                    this.tableOf(record).delete(record.id);
                    this.track(record, "delete");
                }
            }
        };
    }

    private tableOf(record: BookRecord): Map<Id, BookRecord> {
        return isEntry(record) ? this.entryById : this.editables[record.kind];
    }

    private track(record: BookRecord, change: "add" | "delete"): void {
        this.version++;
        postRecord(record, change === "add" ? this.balances.post : this.balances.unpost);
        if (!isEntry(record)) return;
        this.loanRegister[change](record);
        for (const index of this.indexes) index[change](record);
        if ("month" in record) this.byMonthOfMember.get(record.memberId)?.[change](record);
    }
}
