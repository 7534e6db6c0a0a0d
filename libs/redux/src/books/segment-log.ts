import { sumOf } from "@shg/core";
import type { BookStorage } from "../ports";
import { succeeds } from "../storage/attempts";
import { removeTexts } from "../storage/remove-texts";
import { decodeSegment, encodeSegment, isSome, isWholeBooks, joinSegments, type Segment, sizeOf } from "./segment";

const MOST_SEGMENTS = 16;
/** Records after the first segment are posted one by one at every start. Its totals spare the rest. */
const MOST_LATER_RECORDS = 500;

interface Listed {
    name: string;
    generation: number;
    since: number;
    revision: number;
}

/**
 * One group's stored copy: segments named `<generation>.<since>-<revision>`. A change adds a small one, and now and
 * then the small ones are joined. Nothing is overwritten, and nothing is removed before what replaces it is stored,
 * so a crash at any point leaves a readable copy. A fresh download of the whole books starts a new generation.
 */
export class SegmentLog {
    /** Unknown until the first segment of a new generation is stored. */
    private generation: number | undefined;
    private stored: Segment[] = [];
    private unstored: Segment[] = [];
    private hasLeftovers = false;
    /** Whether the first segment is stored with totals that can be used. */
    private hasTotals = false;

    constructor(
        private readonly storage: BookStorage,
        private readonly prefix: string
    ) {}

    /** The longest readable run of segments from revision 0. Rejects if the storage does. */
    async load(): Promise<Segment[]> {
        const listed = await this.newestFirst();
        const chain: Segment[] = [];
        let chainGeneration: number | undefined;
        let candidates = listed.filter((each) => each.since === 0);
        while (candidates[0]) {
            const { name, generation, revision } = candidates[0];
            const segment = decodeSegment((await this.storage.read(name)) ?? "");
            if (segment) {
                chain.push(segment);
                chainGeneration = generation;
                candidates = listed.filter((each) => each.generation === generation && each.since === revision);
            } else {
                candidates = candidates.slice(1);
            }
        }
        this.generation = chainGeneration;
        this.stored = [...chain];
        this.hasLeftovers = listed.length > chain.length;
        this.hasTotals = chain[0]?.archive !== undefined;
        return chain;
    }

    add(segment: Segment): void {
        this.unstored.push(segment);
    }

    startAgain(segment: Segment): void {
        this.generation = undefined;
        this.stored = [];
        this.unstored = [segment];
    }

    /** Whether everything added so far is stored. What is not is tried again at the next call. */
    async save(): Promise<boolean> {
        if (isSome(this.unstored)) {
            const segment = joinSegments(this.unstored);
            if (!(await this.write(segment))) return false;
            this.unstored = [];
            this.stored.push(segment);
            if (segment.whole) await this.joinFrom(this.firstToJoin());
        }
        if (this.hasLeftovers) {
            const kept = new Set(this.stored.map((segment) => this.nameOf(segment)));
            const isLeftover = (name: string) => name.startsWith(this.prefix) && !kept.has(name);
            this.hasLeftovers = !(await removeTexts(this.storage, isLeftover));
        }
        return true;
    }

    /** A later segment is rewritten only once those after it together outweigh it. */
    private firstToJoin(): number {
        const sizes = this.stored.map(sizeOf);
        const sizeAfter = (index: number) => sumOf(sizes.slice(index + 1), (size) => size);
        if (!this.hasTotals || sizeAfter(0) > MOST_LATER_RECORDS) return 0;
        if (sizes.length <= MOST_SEGMENTS) return sizes.length;
        const outweighed = sizes.findIndex((size, index) => index > 0 && size <= sizeAfter(index));
        return outweighed < 0 ? sizes.length - 2 : outweighed;
    }

    private async joinFrom(start: number): Promise<void> {
        const newest = this.stored.slice(start);
        if (!isSome(newest) || newest.length === 1) return;
        const joined = joinSegments(newest);
        this.hasLeftovers = true;
        if (await this.write(joined)) this.stored = [...this.stored.slice(0, start), joined];
    }

    private write(segment: Segment): Promise<boolean> {
        return succeeds(async () => {
            if (this.generation === undefined) {
                const [newest] = await this.newestFirst();
                this.generation = (newest?.generation ?? 0) + 1;
                this.hasLeftovers = newest !== undefined;
            }
            await this.storage.write(this.nameOf(segment), encodeSegment(segment));
            if (segment.since === 0) this.hasTotals = isWholeBooks(segment);
        });
    }

    private async newestFirst(): Promise<Listed[]> {
        return (await this.storage.list())
            .flatMap((name) => this.parseName(name))
            .sort((a, b) => b.generation - a.generation || b.revision - a.revision);
    }

    private nameOf({ since, revision }: Segment): string {
        return `${this.prefix}${this.generation}.${since}-${revision}`;
    }

    private parseName(name: string): Listed[] {
        const match = name.startsWith(this.prefix) && /^(\d+)\.(\d+)-(\d+)$/.exec(name.slice(this.prefix.length));
        if (!match || Number(match[3]) <= Number(match[2])) return [];
        return [{ name, generation: Number(match[1]), since: Number(match[2]), revision: Number(match[3]) }];
    }
}
