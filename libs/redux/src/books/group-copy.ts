import type { CommandContext } from "@shg/core";
import type { Id } from "@shg/types";
import type { Device } from "../device";
import { StrandedRecords } from "../recovery/stranded-records";
import type { Stranded } from "../state/sync-slice";
import { names, type Owner } from "../storage/names";
import { OpenGroup } from "./open-group";
import type { Segment } from "./segment";
import { SegmentLog } from "./segment-log";

/** A group that the server lacks cannot be fetched again after signing out. No server's history continues from this. */
function standInFor({ records }: Stranded): Segment {
    return { since: 0, revision: 1, mark: "stranded", role: "officer", whole: true, records };
}

/** Keeps the open group's books in memory and its stored copy in step. */
export class GroupCopy {
    progress = 0;
    isStored = true;
    /** Once set, nothing more is stored: the copy may be about to be cleared. */
    isClosed = false;

    private constructor(
        private readonly device: Device,
        private readonly log: SegmentLog,
        readonly group: OpenGroup,
        readonly stranded: StrandedRecords
    ) {}

    /** A copy that cannot be read counts as none, and is fetched again. */
    static async open(device: Device, owner: Owner, id: Id, contextNow: () => CommandContext) {
        const newLog = () => new SegmentLog(device.ports.books, names.segments(owner, id));
        const log = newLog();
        const load = () => log.load();
        const stored = await device.turns.books.take(() =>
            load()
                .catch(load)
                .catch(load)
                .catch(() => [])
        );
        const stranded = new StrandedRecords(device, names.stranded(owner, id));
        await stranded.read();
        const copyFrom = (source: SegmentLog, loaded: Segment[]) => {
            const segments = loaded.length === 0 && stranded.current?.gone ? [standInFor(stranded.current)] : loaded;
            return new GroupCopy(device, source, new OpenGroup(id, segments, contextNow), stranded);
        };
        try {
            return copyFrom(log, stored);
        } catch {
            // A damaged text can still parse. A log that has loaded nothing starts a new generation in its place.
            return copyFrom(newLog(), []);
        }
    }

    get id(): Id {
        return this.group.id;
    }

    take(segment: Segment, progress: number): void {
        this.group.take(segment);
        this.log.add(segment);
        this.progress = progress;
    }

    replaceWith(segment: Segment): void {
        this.group.replaceWith(segment);
        this.log.startAgain(segment);
    }

    async save(): Promise<boolean> {
        this.isStored = await this.device.turns.books.take(async () => !this.isClosed && this.log.save());
        return this.isStored;
    }
}
