import { type Id, limits, type ReadReply } from "@shg/types";
import { passbookOf } from "../members/passbook";
import { entryReply } from "./entry-replies";
import type { Reading } from "./reading";
import { unknownCursor } from "./pages";

/** The cursor is the id of the last entry sent. */
export function passbookReply(reading: Reading, memberId: Id, cursor: string | undefined): ReadReply<"passbook"> {
    const { opening, lines } = passbookOf(reading.books, memberId);
    const start = cursor ? lines.findIndex(({ entry }) => entry.id === cursor) + 1 : 0;
    if (cursor && start === 0) throw unknownCursor();
    const end = start + limits.pageSize;
    return {
        opening,
        items: lines.slice(start, end).map((line) => ({ ...line, entry: entryReply(reading, line.entry) })),
        next: end < lines.length ? (lines[end - 1]?.entry.id ?? null) : null,
    };
}
