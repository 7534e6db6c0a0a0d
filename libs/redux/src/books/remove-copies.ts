import type { Device } from "../device";
import { names } from "../storage/names";
import { removeTexts } from "../storage/remove-texts";

const isFirstSegment = (name: string) => /\.0-\d+$/.test(name);

/** First segments go first: left behind without the later ones, they would open as the books of an earlier day. */
export function removeCopies({ ports, turns }: Device, matches: (name: string) => boolean): Promise<boolean> {
    const isCopy = (name: string) => name.startsWith(names.allCopies) && matches(name);
    const remove = async () =>
        (await removeTexts(ports.books, (name) => isCopy(name) && isFirstSegment(name))) &&
        removeTexts(ports.books, isCopy);
    return turns.books.take(async () => (await remove()) || remove());
}
