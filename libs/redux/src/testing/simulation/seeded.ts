import { randomId, seededRandom } from "@shg/core/testing";

export function seeded(seed: number) {
    const random = seededRandom(seed);
    const below = (limit: number) => Math.floor(random() * limit);
    return {
        random,
        below,
        chance: (probability: number) => random() < probability,
        pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
        id: () => randomId(random),
    };
}

export type Dice = ReturnType<typeof seeded>;
