import type { UnknownAction } from "@reduxjs/toolkit";
import { type CommandContext, todayInIndia } from "@shg/core";
import type { BookRecord, Id, User } from "@shg/types";
import { GroupCopy } from "../books/group-copy";
import type { OpenGroup } from "../books/open-group";
import { removeCopies } from "../books/remove-copies";
import { warmingTask } from "../books/warm-up";
import type { Device } from "../device";
import { Queue } from "../outbox/queue";
import { QueueStorage } from "../outbox/queue-storage";
import { isAcknowledged } from "../outbox/queued-item";
import { groupsChanged } from "../state/groups-slice";
import type { OutboxItem } from "../state/outbox-slice";
import { rememberedLoaded } from "../state/remembered-slice";
import { sessionChanged } from "../state/session-slice";
import { syncChanged } from "../state/sync-slice";
import { names, type Owner, ownerOf } from "../storage/names";
import { Turns } from "../storage/turns";
import { Link, type LinkStatus } from "../sync/link";
import { pollingTask } from "../sync/poll";
import { Repeater } from "../sync/repeater";
import { nextToSend, sendingTask } from "../sync/send";
import { Directory } from "./directory";
import { Publisher } from "./publisher";
import { ReadAhead } from "./read-ahead";
import { RememberedValues } from "./remembered-values";

/** Lets a saved entry, or the first screen, be drawn first. */
const SEND_DELAY_MS = 150;

export interface Account {
    user: User;
    serverAddress: string;
    token: string | undefined;
}

/** Everything of one signed-in user on one server. Once closed, it shows and sends nothing more. */
export class Workspace {
    readonly owner: Owner;
    readonly link: Link;
    readonly queue: Queue;
    readonly directory: Directory;
    readonly sender: Repeater;
    readonly puller: Repeater;
    readonly officerTurns = new Turns();
    /** What she has saved since signing in, so that a second tap gets the first one's answer. */
    readonly saved = new Map<Id, { json: string; resultId: Id }>();
    outbox: OutboxItem[] = [];
    copy: GroupCopy | undefined;
    remembered: RememberedValues | undefined;
    isClosed = false;
    readonly ahead = new ReadAhead(this);
    private readonly publisher = new Publisher(this);
    private readonly warmer: Repeater;
    private openings = 0;
    private hasStarted = false;

    constructor(
        readonly device: Device,
        readonly account: Account,
        /** Sends what the session itself still owes the server. */
        readonly onReachable: () => Promise<void>
    ) {
        const { ports, turns } = device;
        this.owner = ownerOf(account.serverAddress, account.user.phone);
        this.link = new Link(ports, account.serverAddress, account.token, (status) => this.report(status));
        this.queue = new Queue(new QueueStorage(device, this.owner), turns.queue, () => this.publish());
        this.directory = new Directory(device, this.owner, () => this.publish());
        this.sender = new Repeater(ports.clock, sendingTask(this));
        this.puller = new Repeater(ports.clock, pollingTask(this));
        this.warmer = new Repeater(
            ports.clock,
            warmingTask(ports.clock, () => this.open?.books)
        );
    }

    get open(): OpenGroup | undefined {
        return this.copy?.group;
    }

    /** Reads what is stored. It does not wait for the network. */
    async start(): Promise<void> {
        await this.directory.read();
        await Promise.all([this.queue.open(), this.openGroup(this.directory.openId)]);
        this.hasStarted = true;
        this.sender.nudge(SEND_DELAY_MS);
    }

    close(): void {
        this.isClosed = true;
        this.link.token = undefined;
        this.queue.close();
        this.sender.stop();
        this.puller.stop();
        this.warmer.stop();
        this.putAway();
    }

    /** Resolves once both a sending and a fetch that began after this call have ended. */
    async syncNow(): Promise<void> {
        this.directory.isStale = true;
        await Promise.all([this.sender.wake().then(() => this.puller.wake()), this.puller.wake()]);
    }

    async openGroup(id: Id | null): Promise<void> {
        if (id !== null && id === this.copy?.id) return;
        const readAhead = this.ahead.take(id);
        const opening = this.putAway();
        this.directory.setOpen(id);
        if (id !== null) {
            const remembered = new RememberedValues(this.device, names.remembered(this.owner, id));
            const [values, copy] = await Promise.all([remembered.read(), readAhead ?? this.readCopy(id)]);
            if (opening !== this.openings) return;
            this.copy = copy;
            this.remembered = remembered;
            this.dispatch(rememberedLoaded(values));
            this.publish();
        }
        void this.puller.wake();
    }

    readCopy(id: Id): Promise<GroupCopy> {
        return GroupCopy.open(this.device, this.owner, id, () => this.judgeContext());
    }

    loseAccess(id: Id): Promise<void> {
        this.dispatch(groupsChanged({ lostAccessTo: this.directory.find(id)?.name ?? null }));
        return this.forgetGroup(id);
    }

    /** Clears the group from the phone. Her unsent entries stay, and fail where she can see them. */
    async forgetGroup(id: Id): Promise<void> {
        if (this.isClosed) return;
        if (this.directory.openId === id) await this.openGroup(null);
        this.queue.note((items) => items.filter((item) => item.command.groupId !== id || !isAcknowledged(item)));
        this.ahead.drop();
        await removeCopies(this.device, (name) => name.startsWith(names.groupCopies(this.owner, id)));
        this.directory.remove(id);
    }

    isShowing(copy: GroupCopy): boolean {
        return this.copy === copy;
    }

    confirmedRecords({ group }: GroupCopy): BookRecord[] {
        const records = [...group.overlay.lift().records()];
        this.publish();
        return records;
    }

    judgeContext(): CommandContext {
        const { uid, phone } = this.account.user;
        const time = this.device.ports.clock.now();
        return { actor: { uid, phone }, today: todayInIndia(time), now: new Date(time).toISOString() };
    }

    /** Lays the queue on the books and shows the result. */
    publish(): void {
        if (this.isClosed) return;
        this.publisher.publish();
        this.warmer.nudge();
        if (this.hasStarted && (this.queue.isAhead || nextToSend(this))) this.sender.nudge(SEND_DELAY_MS);
    }

    dispatch(action: UnknownAction): void {
        if (!this.isClosed) this.device.store.dispatch(action);
    }

    private report({ offline, ...session }: LinkStatus): void {
        this.dispatch(syncChanged({ offline }));
        this.dispatch(sessionChanged(session));
    }

    private putAway(): number {
        if (this.copy) this.copy.isClosed = true;
        if (this.remembered) this.remembered.isClosed = true;
        this.copy = undefined;
        this.remembered = undefined;
        return ++this.openings;
    }
}
