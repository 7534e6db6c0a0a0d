import type { Group, Member } from "@shg/types";
import type { Books } from "../books/books";

/** This month and the next, which are what the screens ask about together. */
const MOST_KEPT = 2;

type Walk<Result> = (books: Books, member: Member, when: string) => Result;

/**
 * For a walk through all of a member's months, which grows with the group's age. It is made again only once her
 * record, the group's, or her contributions and waivers have changed, so it must read nothing else.
 */
export function keptPerMember<Result extends object>(walk: Walk<Result>): Walk<Result> {
    const keptByStamp = new WeakMap<object, { group: Group; member: Member; when: string; result: Result }[]>();
    return (books, member, when) => {
        const { group } = books;
        const stamp = books.savingsStampOf(member.id);
        const kept = keptByStamp.get(stamp) ?? [];
        const known = kept.find((each) => each.when === when && each.member === member && each.group === group);
        if (known) return known.result;
        const result = walk(books, member, when);
        keptByStamp.set(stamp, [{ group, member, when, result }, ...kept].slice(0, MOST_KEPT));
        return result;
    };
}
