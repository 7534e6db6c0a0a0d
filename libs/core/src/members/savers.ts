import type { IsoDate, Member } from "@shg/types";
import type { Books } from "../books/books";
import { byCreation } from "../books/entries";

/** Only these are counted, owe savings, and appear on the sheet and in attendance. */
export const isSaver = (member: Member): boolean => member.active && member.saves;

/** In the order in which they were entered, like the paper register. */
export function membersInOrder(books: Books): Member[] {
    return [...books.members.values()].sort(byCreation);
}

export const saversOf = (books: Books): Member[] => membersInOrder(books).filter(isSaver);

/** A bookkeeper who has never saved has no absence, as there was nothing to be absent from. */
export const hasEverSaved = (member: Member): boolean => isSaver(member) || member.absences.length > 0;

export function wasSaverOn(member: Member, date: IsoDate): boolean {
    const isAway = member.absences.some(({ from, to }) => from < date && (to === null || date < to));
    return hasEverSaved(member) && member.joinDate <= date && !isAway;
}
