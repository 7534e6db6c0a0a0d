/** For plain data whose fields come in the same order. */
export function isSameJson(first: unknown, second: unknown): boolean {
    return JSON.stringify(first) === JSON.stringify(second);
}
