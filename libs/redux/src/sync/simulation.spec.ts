import { describe, expect, it } from "vitest";
import { type PlantedFault, simulate } from "../testing/simulation/simulate";

const firstSeed = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const seeds = Number(process.env.SIMULATION_SEEDS ?? 200);

describe("three phones in trouble", () => {
    it(`lose and double nothing in ${seeds} seeds`, { timeout: 120_000 + seeds * 1000 }, async ({ annotate }) => {
        const total = { saved: 0, failed: 0 };
        for (let seed = firstSeed; seed < firstSeed + seeds; seed++) {
            const { saved, failed } = await simulate(seed).catch((cause) => {
                throw new Error(`Seed ${seed}`, { cause });
            });
            total.saved += saved;
            total.failed += failed;
        }
        await annotate(`${total.saved} entries saved, of which ${total.failed} ended visibly failed`);
        expect(total.saved).toBeGreaterThan(10 * seeds);
    });

    it.each<[string, PlantedFault, RegExp]>([
        ["a storage write that is not really made", { lyingStorage: true }, /vanished|was lost/],
        [
            "a retry under a new key and id",
            {
                changeRequest: (request, dice) =>
                    request.headers["idempotency-key"] && dice.chance(0.2)
                        ? { ...request, headers: { ...request.headers, "idempotency-key": dice.id() } }
                        : request,
            },
            /second key|was lost/,
        ],
    ])("would be caught out by %s", async (_, planted, finding) => {
        const search = async () => {
            for (let seed = 1; seed <= 200; seed++) await simulate(seed, planted);
        };
        await expect(search()).rejects.toThrow(finding);
    });
});
