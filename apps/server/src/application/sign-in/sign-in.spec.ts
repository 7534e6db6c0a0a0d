import { describe, expect, it, onTestFinished } from "vitest";
import { newPhone, TestClient } from "../../testing/test-client";
import { startTestServer } from "../../testing/test-server";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../durations";
import { sweepExpired } from "./sweep";

async function setUp(env?: Record<string, string>) {
    const time = { now: Date.now() };
    const server = await startTestServer({ clock: () => time.now, env });
    onTestFinished(() => server.stop());
    const nobody = new TestClient(server.url);
    const phone = newPhone();
    const request = (to = phone) => nobody.send("POST", "/auth/otp/request", { phone: to });
    const verify = (code: string, to = phone) => nobody.send("POST", "/auth/otp/verify", { phone: to, code });
    async function newCode() {
        expect((await request()).status).toBe(200);
        const right = server.codeSentTo(phone)!;
        return { right, wrong: right === "111111" ? "222222" : "111111" };
    }
    return { server, time, nobody, phone, request, verify, newCode };
}

async function statusesOf(count: number, send: () => Promise<{ status: number }>): Promise<number[]> {
    const answers = await Promise.all(Array.from({ length: count }, send));
    return answers.map(({ status }) => status).sort((a, b) => a - b);
}

describe("a code", () => {
    it("signs in once, however many bring it at the same time", async () => {
        const { verify, newCode } = await setUp();
        const { right } = await newCode();
        expect(await statusesOf(4, () => verify(right))).toEqual([200, 401, 401, 401]);
    });

    it("is taken as people type it, and so is the phone", async () => {
        const { server, nobody, request } = await setUp();
        await request("098765-43210");
        const devanagari = server.codeSentTo("+919876543210")!.replace(/\d/g, (digit) => "०१२३४५६७८९"[Number(digit)]);
        const code = ` ${devanagari.slice(0, 3)} ${devanagari.slice(3)}\n`;
        const { user } = await nobody.post("/auth/otp/verify", { phone: "९८७६५ ४३२१०", code, language: "mr" });
        expect(user).toMatchObject({ phone: "+919876543210", displayName: "", language: "mr" });
    });

    it.each([
        [5 * MINUTE_MS - 1, 200],
        [5 * MINUTE_MS, 401],
    ])("after %i ms gets %i", async (age, status) => {
        const { time, verify, newCode } = await setUp();
        const { right } = await newCode();
        time.now += age;
        expect((await verify(right)).status).toBe(status);
    });

    it.each([
        [4, 200],
        [5, 401],
    ])("after %i wrong tries gets %i", async (tries, status) => {
        const { verify, newCode } = await setUp();
        const { right, wrong } = await newCode();
        await statusesOf(tries, () => verify(wrong));
        expect((await verify(right)).status).toBe(status);
    });

    it("works only for its own phone", async () => {
        const { verify, newCode } = await setUp();
        const answer = await verify((await newCode()).right, newPhone());
        expect([answer.status, answer.body]).toEqual([401, { code: "code_incorrect", message: "Code incorrect" }]);
    });

    it("is asked for with the same answer for a known and an unknown number", async () => {
        const { server, request } = await setUp();
        const known = await server.signIn();
        expect([(await request(known.user.phone)).text, (await request()).text]).toEqual([
            '{"ok":true}',
            '{"ok":true}',
        ]);
    });

    it.each(["12345", "", "+44 7700 900123"])("is not sent to %j", async (phone) => {
        const { request } = await setUp();
        expect((await request(phone)).body).toMatchObject({ code: "invalid_request", field: "phone" });
    });
});

describe("limits", () => {
    it("allow three resends, then ask for 60 s", async () => {
        const { time, request } = await setUp();
        expect(await statusesOf(4, request)).toEqual([200, 200, 200, 200]);
        time.now += 2 * MINUTE_MS;
        const refused = await request();
        expect([refused.status, refused.headers.get("retry-after"), refused.body.retryAfterSeconds]).toEqual([
            429,
            "60",
            60,
        ]);
        time.now += 45_000;
        expect((await request()).body.retryAfterSeconds).toBe(15);
        time.now += 15_000;
        expect((await request()).status).toBe(200);
    });

    it("allow one phone 20 codes a day", async () => {
        const { time, request } = await setUp();
        for (let hour = 0; hour < 5; hour++, time.now += HOUR_MS) {
            expect(await statusesOf(4, request)).toEqual([200, 200, 200, 200]);
        }
        expect((await request()).body.retryAfterSeconds).toBe(19 * 3600);
        expect((await request(newPhone())).status).toBe(200);
        time.now += 19 * HOUR_MS;
        expect((await request()).status).toBe(200);
    });

    it("allow one phone 20 wrong guesses a day, across codes", async () => {
        const { time, verify, newCode } = await setUp();
        for (let hour = 0; hour < 4; hour++, time.now += HOUR_MS) {
            const { wrong } = await newCode();
            await statusesOf(5, () => verify(wrong));
        }
        expect((await verify((await newCode()).right)).status).toBe(429);
        time.now += DAY_MS;
        expect((await verify((await newCode()).right)).status).toBe(200);
    });

    it.each([
        ["SHG_SIGN_IN_LIMIT", HOUR_MS],
        ["SHG_SMS_DAILY_BUDGET", DAY_MS],
    ])("stop at %s, across phones", async (variable, windowMs) => {
        const { time, request } = await setUp({ [variable]: "3" });
        expect(await statusesOf(5, () => request(newPhone()))).toEqual([200, 200, 200, 429, 429]);
        time.now += windowMs;
        expect((await request()).status).toBe(200);
    });

    it("hold each signed-in user to her own rate", async () => {
        const { server } = await setUp({ SHG_RATE_LIMIT: "2" });
        const [busy, other] = [await server.signIn(), await server.signIn()];
        expect(await statusesOf(3, () => busy.send("GET", "/me"))).toEqual([200, 200, 429]);
        expect((await busy.send("GET", "/me")).body.retryAfterSeconds).toBeGreaterThan(0);
        expect((await other.send("GET", "/me")).status).toBe(200);
    });
});

describe("a token", () => {
    it("ends at sign-out, and her other phone's does not", async () => {
        const { server, phone } = await setUp();
        const [first, second] = [await server.signIn(phone), await server.signIn(phone)];
        await first.post("/auth/logout", undefined);
        expect((await first.send("GET", "/me")).body.code).toBe("signed_out");
        expect(await second.get("/me")).toEqual(first.user);
    });

    it("lives while it is used, and ends after 180 idle days", async () => {
        const { server, time } = await setUp();
        const client = await server.signIn();
        for (const [days, status] of [
            [179, 200],
            [179, 200],
            [180, 401],
        ]) {
            time.now += days * DAY_MS;
            expect((await client.send("GET", "/me")).status).toBe(status);
        }
    });

    it("changes only the fields that she sends", async () => {
        const client = await (await setUp()).server.signIn();
        for (const changes of [{ displayName: ' "आशा"\u0000' }, { language: "hi" }, {}])
            await client.patch("/me", changes);
        expect(await client.get("/me")).toEqual({ ...client.user, displayName: '"आशा"\u0000', language: "hi" });
    });

    it("is stored only as a hash, like a code, and swept once expired", async () => {
        const { server, time, newCode } = await setUp();
        const { token } = await server.signIn();
        const { right } = await newCode();
        const tables = ["sessions", "sign_in_codes", "sign_in_counters"] as const;
        const stored = () => Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute()));
        await sweepExpired(server.db, time.now);
        const [sessions, codes] = await stored();
        expect([sessions.length, codes.length]).toEqual([1, 1]);
        expect(JSON.stringify([sessions, codes])).not.toMatch(new RegExp(`${token}|\\b${right}\\b`));
        await sweepExpired(server.db, time.now + 181 * DAY_MS);
        expect(await stored()).toEqual([[], [], []]);
    });
});
