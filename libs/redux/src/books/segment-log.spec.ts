import { describe, expect, it } from "vitest";
import { save, village } from "../testing/village";
import { packRecords, unpackRecords } from "./columns";

const byId = (records: Iterable<{ id: string }>) => new Map([...records].map((record) => [record.id, record]));

describe("the stored copy of the books", () => {
    it("gives back exactly the records that went in", async () => {
        const { asha, commands, members } = await village();
        await save(asha, commands.sheet(Object.values(members)));
        await save(asha, commands.void(await save(asha, commands.loan(members.rani, 10))));
        const meeting = { date: asha.state.session.today, status: "held", agenda: [{ item: "Loans" }] };
        for (const attendeeIds of [[members.rani, members.lata], [], [members.lata]])
            await save(asha, commands.make("addMeeting", { ...meeting, attendeeIds }));
        const records = [...asha.books.records()];
        expect(byId(unpackRecords(JSON.parse(JSON.stringify(packRecords(records)))))).toStrictEqual(
            byId(JSON.parse(JSON.stringify(records)))
        );
    });

    it("stays a few texts over many changes, and is seldom rewritten whole", async () => {
        const { asha, meena, commands, members, clock } = await village();
        for (let rupees = 1; rupees <= 200; rupees++) await save(asha, commands.extra(members.rani, rupees));
        await clock.advance(10_000);
        const written: string[] = [];
        meena.storageFault = ({ operation, name }) => {
            if (operation === "write") written.push(name);
            return undefined;
        };
        for (let rupees = 1; rupees <= 60; rupees++) {
            await save(asha, commands.extra(members.lata, rupees));
            await clock.advance(5000);
        }
        expect(written.filter((name) => /\.0-\d+$/.test(name)).length).toBeLessThanOrEqual(1);
        expect(meena.stored.books.size).toBeLessThanOrEqual(17);

        meena.hasSignal = false;
        await meena.restart();
        expect(byId(meena.books.records())).toEqual(byId(asha.books.records()));
    });

    it("opens a copy that was stored without totals, and gives it them at the next change", async () => {
        const { asha, meena, commands, members, clock } = await village();
        await save(asha, commands.extra(members.rani, 5));
        await clock.advance(10_000);
        const texts = meena.stored.books;
        const segments = () => [...texts].filter(([name]) => name.includes(".books."));
        for (const [name, text] of segments())
            texts.set(name, JSON.stringify({ ...JSON.parse(text), totals: undefined }));
        await meena.restart();
        expect(byId(meena.books.records())).toEqual(byId(asha.books.records()));

        await save(asha, commands.extra(members.rani, 2));
        await clock.advance(10_000);
        expect(segments().map(([, text]) => "totals" in JSON.parse(text))).toEqual([true]);
        meena.hasSignal = false;
        await meena.restart();
        expect(meena.summary.totalSavings).toBe(700);
    });

    it("falls back to what comes before a damaged text, and fetches the rest again", async () => {
        const { asha, meena, commands, members, clock } = await village();
        for (const rupees of [1, 2, 4]) {
            await save(asha, commands.extra(members.rani, rupees));
            await clock.advance(10_000);
        }
        meena.stored.books.set(
            [...meena.stored.books.keys()].find((name) => name.endsWith(".5-6")) ?? "",
            '{"format":1,'
        );
        meena.hasSignal = false;
        await meena.restart();
        expect(meena.summary.totalSavings).toBe(100);

        meena.hasSignal = true;
        await meena.app.refresh();
        expect(meena.summary.totalSavings).toBe(700);
    });

    it("is fetched again if it parses but makes no books, and her unsent entry still counts once", async () => {
        const { asha, meena, commands, members, clock } = await village();
        await save(asha, commands.extra(members.rani, 1));
        await clock.advance(10_000);
        meena.hasSignal = false;
        await save(meena, commands.extra(members.lata, 2));
        const texts = meena.stored.books;
        const [name, text] = [...texts].find(([each]) => /\.0-\d+$/.test(each))!;
        texts.set(name, text.replace('"timelines"', '"timelinez"'));
        await meena.restart();
        expect(meena.status.pending).toBe(1);

        meena.hasSignal = true;
        await meena.app.refresh();
        meena.hasSignal = false;
        await meena.restart();
        expect([meena.summary.totalSavings, meena.status.pending, texts.has(name)]).toEqual([300, 0, false]);
    });

    it("when it cannot be written, says so and leaves her entries in the queue", async () => {
        const { asha, commands, members, clock } = await village();
        asha.storageFault = ({ area, operation }) => (area === "books" && operation === "write" ? "fail" : undefined);
        await save(asha, commands.extra(members.rani, 50));
        await clock.advance(10_000);
        expect(asha.status).toMatchObject({ booksUnstored: true, pending: 0 });

        asha.hasSignal = false;
        await asha.restart();
        expect(asha.summary.totalSavings).toBe(5000);
    });
});
