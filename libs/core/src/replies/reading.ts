import type { IsoDate, Member } from "@shg/types";
import type { Books } from "../books/books";
import type { Actor } from "../commands/draft";

export interface Viewer extends Actor {
    today: IsoDate;
}

/** The books as one person may see them today. */
export interface Reading {
    books: Books;
    viewer: Viewer;
    viewing: Pick<Member, "id" | "role">;
}
