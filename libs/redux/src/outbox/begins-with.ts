/** By identity: an item that changes is always replaced. */
export function beginsWith<Item>(items: readonly Item[], first: readonly Item[]): boolean {
    return first.every((item, place) => item === items[place]);
}
