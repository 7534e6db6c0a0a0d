import { addDays } from "@shg/core";
import { describe, expect, it } from "vitest";
import { save, village } from "../testing/village";

describe("a command that was judged before Save", () => {
    it("is saved with the very records that were worked out then", async () => {
        const { asha, commands } = await village();
        const command = commands.withdrawal(800);
        const judged = asha.app.preview(command);
        expect(asha.books.record(await save(asha, command))).toBe(judged.ok && judged.records[0]);
    });

    it("is judged again once the books have changed", async () => {
        const { asha, meena, commands, clock } = await village();
        const command = commands.withdrawal(800);
        expect(asha.app.preview(command).ok).toBe(true);
        await save(meena, commands.withdrawal(700));
        await clock.advance(10_000);
        expect(await asha.app.submit(command)).toMatchObject({ error: { message: "Insufficient balance" } });
    });

    it("is judged again once she has changed it", async () => {
        const { asha, commands } = await village();
        const command = commands.withdrawal(800);
        asha.app.preview(command);
        await save(asha, { ...commands.withdrawal(300), id: command.id });
        expect(asha.summary.cashInHand).toBe(70_000);
    });

    it("is judged again on another day", async () => {
        const { asha, meena, commands, clock } = await village();
        const command = commands.withdrawal(800);
        Object.assign(command.body, { date: addDays(asha.state.session.today, 2) });
        for (const phone of [asha, meena]) phone.app.setForeground(false);
        expect(asha.app.preview(command).ok).toBe(false);
        await clock.advance(2 * 86_400_000);
        expect(await asha.app.submit(command)).toMatchObject({ ok: true });
    });
});
