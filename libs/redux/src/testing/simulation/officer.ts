import { randomCommand } from "@shg/core/testing";
import type { FakeApi } from "@shg/fake-api";
import type { Command, Id } from "@shg/types";
import type { TestPhone } from "../test-phone";
import type { Dice } from "./seeded";

/** Someone using a phone at random. She never waits for an answer, since the app may die before giving it. */
export class Officer {
    /** What the app called saved and she has not knowingly dropped since, with one record of each. */
    readonly saved = new Map<Id, { command: Command; recordId?: Id }>();
    /** What the app said it had not saved. */
    readonly unsaved = new Set<Id>();
    readonly submitted = new Set<Id>();
    private busyWith: unknown;

    constructor(
        readonly phone: TestPhone,
        readonly number: string,
        private readonly groupId: Id,
        private readonly api: FakeApi,
        private readonly dice: Dice
    ) {}

    get isReady(): boolean {
        const { session, groups } = this.phone.state;
        return this.phone.isOn && session.phase === "signedIn" && groups.openStatus === "ready";
    }

    /** Does whatever stands between her and the books. */
    getIn(): void {
        const { phone, number } = this;
        const { app } = phone;
        const { session, groups } = phone.state;
        if (!phone.isOn) void phone.restart();
        else if (session.phase === "signedOut" || session.expired) {
            this.once(async () => {
                await app.requestCode(number);
                await app.verifyCode(number, this.api.accounts.codeSentTo(number) ?? "");
            });
        } else if (session.phase === "signedIn" && groups.openId === null) void app.openGroup(this.groupId);
    }

    signOut(): void {
        this.once(() => this.phone.app.signOut());
    }

    enter(): void {
        const { app, books, state } = this.phone;
        const command = randomCommand(books, this.dice.random, state.session.today);
        // Her own access stays, so that every phone can be compared at the end.
        if ("id" in command.params && books.members.get(command.params.id)?.phone) return;
        const judged = app.preview(command);
        if (!judged.ok || judged.records.length === 0) return;
        const recordId = judged.records.find((record) => !books.record(record.id))?.id;

        this.once(async () => {
            this.submitted.add(command.id);
            const taps = this.dice.chance(0.2) ? [command, command] : [command];
            await Promise.all(
                taps.map(async (tap) => {
                    const result = await app.submit(tap);
                    if (result.ok) this.saved.set(command.id, { command, recordId });
                    return result.ok;
                })
            ).then((results) => results.includes(true) || this.unsaved.add(command.id));
        });
    }

    repair(): void {
        const { app, outbox } = this.phone;
        const item = this.dice.pick(outbox.filter((each) => each.state === "failed"));
        if (!item) return;
        const action =
            this.dice.pick(["resend", "resend", "discard", "saveTheRest", "keepStanding"] as const) ?? "resend";
        this.once(async () => {
            const kept = this.saved.get(item.id);
            if (action !== "resend") this.saved.delete(item.id);
            const result = await app[action](item.id, { confirmDuplicate: true });
            if (!result.ok && kept) this.saved.set(item.id, kept);
            // Rows that named a dropped member now name the standing one, and so have other ids.
            if (action === "keepStanding") for (const entry of this.saved.values()) entry.recordId = undefined;
        });
    }

    /** One thing at a time in each run of the app, as on a screen. */
    private once(task: () => Promise<unknown>): void {
        const { app } = this.phone;
        if (this.busyWith === app) return;
        this.busyWith = app;
        void task().then(() => {
            if (this.busyWith === app) this.busyWith = undefined;
        });
    }
}
