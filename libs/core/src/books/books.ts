import type {
    Activity,
    BankAccount,
    BookRecord,
    EditableRecord,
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
import { type Archive, EMPTY_ARCHIVE, type Totals, TOTALS_VERSION } from "./archive";
import { Balances, type ReadonlyTimeline } from "./balances";
import { DayAuthors } from "./day-authors";
import { isEntry, isIrregular } from "./entries";
import type { EntryIndex } from "./entry-index";
import { EntryTable } from "./entry-table";
import type { Head } from "./heads";
import { type LoanEntry, LoanRegister } from "./loan-register";
import { MemberMonths } from "./member-months";
import { postRecord } from "./postings";
import { countUpTo } from "./sorted";
import { postTurnover } from "./turnover";

const isOfKind = <Kind extends RecordKind>(record: BookRecord | undefined, kind: Kind): record is RecordOf<Kind> =>
    record?.kind === kind;

/**
 * One group's records, indexed, with every balance kept up as records come and go. The order in which they arrive
 * makes no difference. Lists include voided entries, and are valid until the next change.
 */
export class Books {
    /** Rises with every change. */
    version = 0;

    private readonly editables = {
        group: new Map<Id, Group>(),
        member: new Map<Id, Member>(),
        bankAccount: new Map<Id, BankAccount>(),
        meeting: new Map<Id, Meeting>(),
        activity: new Map<Id, Activity>(),
    };
    private readonly editableTables: ReadonlyMap<Id, EditableRecord>[] = Object.values(this.editables);
    private readonly entryTable: EntryTable;
    private readonly index: Record<"day" | "batch" | "member" | "activity", EntryIndex>;
    private readonly memberMonths: MemberMonths;
    private readonly dayAuthors: DayAuthors;
    private readonly balances: Balances;
    private readonly loanRegister: LoanRegister;

    readonly members: ReadonlyMap<Id, Member> = this.editables.member;
    readonly bankAccounts: ReadonlyMap<Id, BankAccount> = this.editables.bankAccount;
    readonly meetings: ReadonlyMap<Id, Meeting> = this.editables.meeting;
    readonly activities: ReadonlyMap<Id, Activity> = this.editables.activity;

    /** Those that were voided, replace another or were back-dated. */
    readonly irregularEntries: () => readonly Entry[];

    /** The records go on top of the archive's. */
    constructor(records: Iterable<BookRecord> = [], archive: Archive = EMPTY_ARCHIVE) {
        const table = (this.entryTable = new EntryTable(archive.entries));
        this.index = {
            day: table.indexBy("date"),
            batch: table.indexBy("batchId"),
            member: table.indexBy("memberId"),
            activity: table.indexBy("activityId"),
        };
        this.irregularEntries = table.selection(isIrregular);
        this.memberMonths = new MemberMonths(this.index.member);
        this.dayAuthors = new DayAuthors(this.index.day);
        this.balances = new Balances(archive.totals.timelines);
        this.loanRegister = new LoanRegister(archive, table.indexBy("loanId"), this.balances);
        for (const record of archive.editables) this.tableOf(record).set(record.id, record);
        for (const record of records) this.put(record);
    }

    get entries(): Readonly<Pick<EntryTable, "get" | "values" | "size">> {
        return this.entryTable;
    }

    /** The latest version of each loan, by origin id: the id that its repayments carry. */
    get loans(): ReadonlyMap<Id, Loan> {
        return this.loanRegister.loans;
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
        return this.editableTables.reduce((size, table) => size + table.size, this.entries.size);
    }

    *records(): IterableIterator<BookRecord> {
        for (const table of this.editableTables) yield* table.values();
        yield* this.entries.values();
    }

    record(id: Id): BookRecord | undefined {
        for (const table of this.editableTables) if (table.has(id)) return table.get(id);
        return this.entries.get(id);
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
        return this.index.day.get(date);
    }

    /** The days that have entries, both ends included, oldest first. */
    daysWithEntries(from: IsoDate, to: IsoDate): IsoDate[] {
        const days = this.index.day.sortedKeys();
        const first = countUpTo(days, from);
        return days.slice(days[first - 1] === from ? first - 1 : first, countUpTo(days, to));
    }

    /** Day by day, in no order within a day. */
    entriesBetween(from: IsoDate, to: IsoDate): Entry[] {
        const entries: Entry[] = [];
        for (const day of this.daysWithEntries(from, to)) for (const entry of this.entriesOn(day)) entries.push(entry);
        return entries;
    }

    entriesOfOthersOn(date: IsoDate, authorId: Id): readonly Entry[] {
        return this.dayAuthors.entriesNotBy(authorId, date);
    }

    entriesOfBatch(batchId: Id): readonly Entry[] {
        return this.index.batch.get(batchId);
    }

    /** Those that name her. A repayment names its loan instead, unless it is a set-off. */
    entriesOfMember(memberId: Id): readonly Entry[] {
        return this.index.member.get(memberId);
    }

    /** Her contributions and waivers that cover the month. */
    entriesCovering(memberId: Id, month: IsoMonth): readonly Entry[] {
        return this.memberMonths.of(memberId).byMonth.get(month);
    }

    /** The same object for as long as her contributions and waivers stay as they are. */
    savingsStampOf(memberId: Id): object {
        return this.memberMonths.of(memberId).stamp;
    }

    entriesOfActivity(activityId: Id): readonly Entry[] {
        return this.index.activity.get(activityId);
    }

    entriesOfLoan(originId: Id): readonly LoanEntry[] {
        return this.loanRegister.entriesOf(originId);
    }

    /** Undefined for a voided loan. */
    replayOf(originId: Id): LoanReplay | undefined {
        return this.loanRegister.replayOf(originId);
    }

    /** The day on which a standing loan was paid or written off in full. */
    loanClosedOn(originId: Id): IsoDate | undefined {
        return this.loanRegister.closedOn(originId);
    }

    timeline(head: Head): ReadonlyTimeline {
        this.loanRegister.catchUp();
        return this.balances.of(head);
    }

    /** Now, or at the end of a day. */
    balance(head: Head, date?: IsoDate): Paise {
        return date === undefined ? this.timeline(head).total : this.timeline(head).atEndOf(date);
    }

    /** To be stored with `records()`, as an archive. */
    totals(): Totals {
        const closedLoans = this.loanRegister.closedLoans();
        this.loanRegister.catchUp();
        return { version: TOTALS_VERSION, timelines: this.balances.all(), closedLoans };
    }

    /** Adds the record or replaces the one with its id, and gives the one replaced. */
    put(record: BookRecord): BookRecord | undefined {
        let earlier: BookRecord | undefined;
        if (isEntry(record)) {
            this.entryTable.put(record, (earlier = this.entries.get(record.id)));
        } else {
            earlier = this.tableOf(record).get(record.id);
            this.tableOf(record).set(record.id, record);
        }
        if (earlier) this.track(earlier, "delete");
        this.track(record, "add");
        return earlier;
    }

    /** Puts the records, and gives the function that takes them out again. Undo the last applied first. */
    apply(records: readonly BookRecord[]): () => void {
        const steps = records.map((record) => ({ record, earlier: this.put(record) }));
        return () => {
            for (const { record, earlier } of steps.splice(0).reverse()) {
                if (earlier) this.put(earlier);
                else this.takeOut(record);
            }
        };
    }

    private takeOut(record: BookRecord): void {
        if (isEntry(record)) this.entryTable.delete(record);
        else this.tableOf(record).delete(record.id);
        this.track(record, "delete");
    }

    private tableOf(record: EditableRecord): Map<Id, EditableRecord> {
        return this.editables[record.kind];
    }

    private track(record: BookRecord, change: "add" | "delete"): void {
        this.version++;
        const post = change === "add" ? this.balances.post : this.balances.unpost;
        postRecord(record, post);
        if (!isEntry(record)) return;
        postTurnover(record, post);
        this.loanRegister[change](record);
        this.dayAuthors.track(record, change);
        if ("month" in record) this.memberMonths.track(record, change);
    }
}
