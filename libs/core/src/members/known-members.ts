import type { Id } from "@shg/types";
import type { Books } from "../books/books";
import { mustFind } from "../books/lookup";

/** Each id once, and each one a member of this group. */
export function knownMemberIds(books: Books, ids: readonly Id[], field: string): Id[] {
    return [...new Set(ids)].map((id) => mustFind(books, "member", id, field).id);
}
