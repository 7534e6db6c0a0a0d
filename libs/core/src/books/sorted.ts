/** How many of the sorted texts come no later than `last`. Quickest for the end, where most dates fall. */
export function countUpTo(sorted: readonly unknown[], last: string): number {
    let low = 0;
    let high = sorted.length;
    if (high > 0 && String(sorted[high - 1]) <= last) return high;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (String(sorted[middle]) <= last) low = middle + 1;
        else high = middle;
    }
    return low;
}
