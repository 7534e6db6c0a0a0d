import { type Command, type GroupReply, type Id, roleSchema } from "@shg/types";
import * as z from "zod";
import type { OpenGroup } from "../books/open-group";
import type { Device } from "../device";
import type { QueuedItem } from "../outbox/queued-item";
import type { GroupListing, GroupsState } from "../state/groups-slice";
import { readJson, succeeds } from "../storage/attempts";
import { keys, type Owner } from "../storage/names";

const knownGroupSchema = z.object({
    id: z.string(),
    name: z.string(),
    village: z.string(),
    role: roleSchema,
    syncedAt: z.number().optional(),
    /** Where her copy stands, for asking after the group while it is not open. */
    reached: z.object({ since: z.number(), mark: z.string() }).optional(),
});
type KnownGroup = z.infer<typeof knownGroupSchema>;

const storedSchema = z.object({ groups: z.array(knownGroupSchema), openId: z.string().nullable() });

const MINUTE_MS = 60_000;

function createdBy({ groupId, body }: Command<"createGroup">): KnownGroup {
    return { id: groupId, name: body.name, village: body.village ?? "", role: "officer" };
}

/** The user's groups and which one is open, remembered for when there is no signal. */
export class Directory {
    groups: readonly KnownGroup[] = [];
    openId: Id | null = null;
    status: GroupsState["listStatus"] = "loading";
    /** Whether to ask the server for the list at the next sync. */
    isStale = true;
    private storedJson = "";

    constructor(
        private readonly device: Device,
        private readonly owner: Owner,
        private readonly onChange: () => void
    ) {}

    async read(): Promise<void> {
        const { ports, turns } = this.device;
        const read = () => ports.storage.getItem(keys.groups(this.owner));
        Object.assign(this, await turns.settings.take(() => readJson(read, storedSchema)));
        // If it could not be read, it is at least not overwritten with nothing.
        this.storedJson = this.json;
    }

    /** The known groups, and those that she has created on this phone. */
    listings(queue: readonly QueuedItem[]): GroupListing[] {
        const created = queue.flatMap(({ command }) =>
            command.name === "createGroup" && !this.find(command.groupId) ? [createdBy(command)] : []
        );
        return [...this.groups, ...created].map(({ id, name, village, role }) => ({
            id,
            name,
            village,
            role,
            pending: !this.find(id),
        }));
    }

    find(id: Id | null): KnownGroup | undefined {
        return this.groups.find((group) => group.id === id);
    }

    setOpen(id: Id | null): void {
        this.openId = id;
        this.changed();
    }

    /** Undefined if the server could not be asked. */
    setListed(listed: readonly GroupReply[] | undefined): void {
        for (const { id, name, village, role } of listed ?? []) this.put({ id, name, village, role });
        this.status = listed || this.status === "ready" ? "ready" : "unreachable";
        this.isStale = !listed;
        this.changed();
    }

    addCreated(command: Command<"createGroup">): void {
        this.put(createdBy(command));
        this.changed();
    }

    markSynced({ id, books, held }: OpenGroup): void {
        if (!held || !books.hasGroup) return;
        const syncedAt = Math.floor(this.device.ports.clock.now() / MINUTE_MS) * MINUTE_MS;
        const reached = { since: held.revision, mark: held.mark };
        this.put({ id, name: books.group.name, village: books.group.village, role: held.role, syncedAt, reached });
        this.changed();
    }

    remove(id: Id): void {
        this.groups = this.groups.filter((group) => group.id !== id);
        this.changed();
    }

    private get json(): string {
        return JSON.stringify({ groups: this.groups, openId: this.openId });
    }

    private put(group: KnownGroup): void {
        this.groups = this.find(group.id)
            ? this.groups.map((each) => (each.id === group.id ? { ...each, ...group } : each))
            : [...this.groups, group];
    }

    private changed(): void {
        const { ports, turns } = this.device;
        const { json } = this;
        void turns.settings.take(async () => {
            if (json === this.storedJson) return;
            if (await succeeds(() => ports.storage.setItem(keys.groups(this.owner), json))) this.storedJson = json;
        });
        this.onChange();
    }
}
