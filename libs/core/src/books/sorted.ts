/** How many of the sorted texts come no later than `last`. Quickest for the end, where most dates fall. */
export function countUpTo(sorted: readonly string[], last: string): number {
    let low = 0;
    let high = sorted.length;
    if (high > 0 && (sorted[high - 1] ?? last) <= last) return high;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if ((sorted[middle] ?? last) <= last) low = middle + 1;
        else high = middle;
    }
    return low;
}
