import { test as base, expect } from "@playwright/test";
import { Phones } from "./phones";
import { type GroupSeed, type SeededGroup, seedGroup } from "./seed";
import { type Server, startServer } from "./server";

interface Fixtures {
    phones: Phones;
    seed: (group?: GroupSeed) => Promise<SeededGroup>;
}

export const test = base.extend<Fixtures, { server: Server }>({
    server: [
        // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, provide) => {
            const server = await startServer();
            await provide(server);
            await server.stop();
        },
        { scope: "worker" },
    ],
    async phones({ browser, server }, provide) {
        const phones = new Phones(browser, server);
        await provide(phones);
        await phones.close();
        server.clock.aheadMs = 0;
        server.sms.isDown = false;
        expect(phones.consoleProblems, "the browser's console").toEqual([]);
    },
    seed: ({ server }, provide) => provide((group) => seedGroup(server, group)),
});
