import { v4 as uuid } from "uuid";

/** Gives numbers from 0 up to 1, like `Math.random`. */
export type Random = () => number;

export function seededRandom(seed: number): Random {
    let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0 || 1;
    return () => {
        state ^= state << 13;
        state ^= state >>> 17;
        state ^= state << 5;
        return (state >>> 0) / 2 ** 32;
    };
}

export function randomId(random: Random): string {
    return uuid({ random: Uint8Array.from({ length: 16 }, () => Math.floor(random() * 256)) });
}
