import { randomUUID } from "node:crypto";
import { ApiClient, type Fetch, type Outcome } from "@shg/api";
import { Books, summaryOf, todayInIndia } from "@shg/core";
import { randomCommand, seededRandom } from "@shg/core/testing";
import { FakeApi } from "@shg/fake-api";
import { systemClock } from "@shg/redux";
import { commandsFor } from "@shg/redux/testing";
import { type Command, readRoutes, userRoutes, writeRoutes } from "@shg/types";
import { afterAll, describe, expect, it } from "vitest";
import { newPhone, startTestServer } from "../testing";

interface Backend {
    name: string;
    url: string;
    fetch: Fetch;
    codeSentTo: (phone: string) => string | undefined;
}

const now = Date.now();
const today = todayInIndia(now);
const server = await startTestServer({ clock: () => now });
afterAll(() => server.stop());
const fake = new FakeApi({ now: () => now, pageSize: 20 });

const backends: Backend[] = [
    { name: "the server", url: server.url, fetch, codeSentTo: server.codeSentTo },
    {
        name: "the fake",
        url: "https://shg.test",
        fetch: fake.fetch,
        codeSentTo: (phone) => fake.accounts.codeSentTo(phone),
    },
];

const codeOf = (outcome: Outcome<unknown>) => (outcome.ok ? "ok" : `${outcome.kind} ${outcome.error.code}`);

function valueOf<Value>(outcome: Outcome<Value>): Value {
    if (!outcome.ok) throw new Error(codeOf(outcome));
    return outcome.value;
}

function clientOf({ url, fetch }: Backend, token?: string): ApiClient {
    return new ApiClient({ fetch, schedule: systemClock.schedule, serverAddress: url, token });
}

async function signIn(backend: Backend, phone = newPhone()): Promise<ApiClient> {
    valueOf(await clientOf(backend).requestCode({ phone }));
    const { token } = valueOf(await clientOf(backend).verifyCode({ phone, code: backend.codeSentTo(phone) ?? "" }));
    return clientOf(backend, token);
}

async function groupOn(backend: Backend) {
    const officer = await signIn(backend);
    const groupId = randomUUID();
    const commands = commandsFor(groupId, today);
    const phones = [newPhone(), newPhone()];
    const members = phones.map((phone, index) => commands.member(`Member ${index}`, { phone }));
    for (const command of [commands.group(), ...members]) valueOf(await officer.send(command));
    return { officer, groupId, commands, phones, memberId: members[0].id };
}

describe.each(backends)("what the app relies on, in $name", (backend) => {
    it("signs in by code, and limits resends", async () => {
        const client = clientOf(backend);
        const phone = newPhone();
        for (let send = 0; send < 4; send++) valueOf(await client.requestCode({ phone }));
        expect(await client.requestCode({ phone })).toMatchObject({ kind: "retry", error: { retryAfterSeconds: 60 } });
        const code = backend.codeSentTo(phone) ?? "";
        const wrong = code === "000000" ? "000001" : "000000";
        expect(codeOf(await client.verifyCode({ phone, code: wrong }))).toBe("refused code_incorrect");
        expect(valueOf(await client.verifyCode({ phone, code, language: "mr" })).user).toMatchObject({
            phone,
            language: "mr",
        });
    });

    it("keeps the language, and ends a token on signing out", async () => {
        const client = await signIn(backend);
        valueOf(await client.editMe({ language: "hi" }));
        expect(valueOf(await client.call(userRoutes.me)).language).toBe("hi");
        valueOf(await client.signOut());
        expect(codeOf(await client.groups())).toBe("signedOut signed_out");
    });

    it("answers a resend as the first send, even where the rules would now refuse it", async () => {
        const { officer, commands } = await groupOn(backend);
        const everything = commands.withdrawal(1000);
        const first = valueOf(await officer.send(everything));
        expect(valueOf(await officer.send(everything))).toEqual(first);
        expect(codeOf(await officer.send({ ...commands.withdrawal(1), id: everything.id }))).toBe("refused key_reused");
        const sameRecord = commands.make("addTransaction", { ...everything.body, id: everything.id });
        expect(codeOf(await officer.send(sameRecord))).toBe("refused id_taken");
    });

    it("stores nothing of a refusal, so that its key can carry the fixed entry", async () => {
        const { officer, commands } = await groupOn(backend);
        const tooMuch = commands.withdrawal(1001);
        expect(await officer.send(tooMuch)).toMatchObject({
            kind: "refused",
            error: { code: "insufficient_balance", available: 100_000 },
        });
        expect(valueOf(await officer.send({ ...commands.withdrawal(10), id: tooMuch.id })).revision).toBe(4);
    });

    it("lets a member read, without others' phones, and not write", async () => {
        const { groupId, commands, phones, memberId } = await groupOn(backend);
        const member = await signIn(backend, phones[0]);
        expect(valueOf(await member.groups())).toMatchObject([{ id: groupId, role: "member" }]);
        expect(codeOf(await member.send(commands.extra(memberId, 5)))).toBe("refused forbidden");
        const changes = valueOf(await member.changes(groupId, { since: 0 }));
        expect(changes.role).toBe("member");
        expect(JSON.stringify(changes)).not.toContain(phones[1]);
    });

    it("tells lost access, a missing group and a diverged history apart", async () => {
        const { officer, groupId } = await groupOn(backend);
        const { revision: since, mark } = valueOf(await officer.changes(groupId, { since: 0 }));
        const outsider = await signIn(backend);
        const outcomes = await Promise.all([
            outsider.changes(groupId, { since: 0 }),
            officer.changes(randomUUID(), { since: 0 }),
            officer.changes(groupId, { since: since + 1, mark }),
            officer.changes(groupId, { since, mark: "another" }),
        ]);
        expect(outcomes.map(codeOf)).toEqual([
            "refused forbidden",
            "refused not_found",
            "refused history_diverged",
            "refused history_diverged",
        ]);
        const askAsOutsider = (known: string) => outsider.changes(groupId, { since, mark: known });
        expect(await askAsOutsider("another")).toMatchObject({ error: { code: "forbidden", diverged: true } });
        expect(await askAsOutsider(mark)).not.toHaveProperty("error.diverged");
    });

    it("answers an idle poll in under 200 bytes", async () => {
        const { officer, groupId } = await groupOn(backend);
        const { revision: since, mark } = valueOf(await officer.changes(groupId, { since: 0 }));
        const idle = valueOf(await officer.changes(groupId, { since, mark }));
        expect(idle).toMatchObject({ revision: since, mark, more: false, records: [] });
        expect(JSON.stringify(idle).length).toBeLessThan(200);
    });

    it("takes commands of every kind, and its changes add up to its own summary", async () => {
        const { officer, groupId } = await groupOn(backend);
        const random = seededRandom(7);
        const books = new Books();
        let position: { since: number; mark?: string } = { since: 0 };
        const accepted = new Set<Command["name"]>();
        for (let step = 0; step <= 150; step++) {
            const changes = valueOf(await officer.changes(groupId, position));
            books.apply(changes.records);
            position = { since: changes.revision, mark: changes.mark };
            if (step === 150) break;
            const command = randomCommand(books, random, today);
            const outcome = await officer.send(command);
            expect(
                outcome.ok
                    ? writeRoutes[command.name].reply.safeParse(outcome.value.reply).success
                    : outcome.kind === "refused"
            ).toBe(true);
            if (outcome.ok) accepted.add(command.name);
        }
        expect(accepted.size).toBeGreaterThan(12);
        expect(valueOf(await officer.call(readRoutes.summary, { params: { groupId } }))).toEqual(
            summaryOf(books, today)
        );
    });
});
