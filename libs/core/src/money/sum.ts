import type { Paise } from "@shg/types";

export function sumOf<Item>(items: Iterable<Item>, amountOf: (item: Item) => Paise): Paise {
    let total = 0;
    for (const item of items) total += amountOf(item);
    return total;
}
