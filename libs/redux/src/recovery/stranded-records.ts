import { Books, recordsMissingFrom } from "@shg/core";
import type { BookRecord } from "@shg/types";
import { packRecords, type Table, unpackRecords } from "../books/columns";
import type { Device } from "../device";
import type { Stranded } from "../state/sync-slice";
import { succeeds } from "../storage/attempts";
import { removeTexts } from "../storage/remove-texts";

interface StoredStranded {
    gone: boolean;
    tables: Table[];
}

function decode(text: string | null): Stranded | undefined {
    try {
        const { gone, tables }: StoredStranded = JSON.parse(text ?? "");
        return { gone, records: unpackRecords(tables) };
    } catch {
        return undefined;
    }
}

/**
 * The records of one group that a restored server lacks. They are kept until the server has them again or an
 * officer dismisses them, through signing out too. Each version is a new text, so a crash cannot tear the only one.
 */
export class StrandedRecords {
    current: Stranded | null = null;
    private version: number | undefined;
    private isGoneNoted = false;

    constructor(
        private readonly device: Device,
        private readonly prefix: string
    ) {}

    /** Whether what is stored is now known. */
    async read(): Promise<boolean> {
        if (this.version !== undefined) return true;
        const { books } = this.device.ports;
        const readNewest = async () => {
            const stored = (await books.list()).filter((name) => name.startsWith(this.prefix));
            const versions = stored.map((name) => Number(name.slice(this.prefix.length))).sort((a, b) => b - a);
            for (const version of versions) this.current ??= decode(await books.read(this.prefix + version)) ?? null;
            this.version = versions[0] ?? 0;
        };
        return this.device.turns.books.take(() => succeeds(readNewest));
    }

    /** Notes a restore: keeps whichever of the phone's records are not among the server's. */
    async add(held: readonly BookRecord[], onServer: BookRecord[]): Promise<boolean> {
        if (!(await this.read())) return false;
        const records = recordsMissingFrom(new Books(onServer), this.together(held));
        // Nothing is missing from a group that was gone and has been sent again, and that is no news.
        return this.set(records.length === 0 && this.current?.gone ? null : { gone: false, records });
    }

    async addWholeGroup(held: () => readonly BookRecord[]): Promise<void> {
        if (this.isGoneNoted || !(await this.read())) return;
        const records = this.together(held());
        this.isGoneNoted = records.length === 0 || (await this.set({ gone: true, records }));
    }

    async dropWhatIsIn(books: Books): Promise<void> {
        this.isGoneNoted = false;
        if (!(await this.read()) || !this.current) return;
        const { gone, records } = this.current;
        const missing = recordsMissingFrom(books, records);
        if (!gone && missing.length === records.length) return;
        await this.set(missing.length === 0 ? null : { gone: false, records: missing });
    }

    dismiss(): Promise<boolean> {
        return this.set(null);
    }

    private together(held: readonly BookRecord[]): BookRecord[] {
        const earlier = this.current?.records ?? [];
        return [...new Map([...held, ...earlier].map((record) => [record.id, record])).values()];
    }

    private set(next: Stranded | null): Promise<boolean> {
        const { books } = this.device.ports;
        return this.device.turns.books.take(async () => {
            this.version = (this.version ?? 0) + 1;
            const name = this.prefix + this.version;
            if (next) {
                const stored: StoredStranded = { gone: next.gone, tables: packRecords(next.records) };
                if (!(await succeeds(() => books.write(name, JSON.stringify(stored))))) return false;
            }
            const isTidy = await removeTexts(books, (other) => other.startsWith(this.prefix) && other !== name);
            if (!next && !isTidy) return false;
            this.current = next;
            return true;
        });
    }
}
