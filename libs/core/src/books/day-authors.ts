import type { Entry, Id, IsoDate } from "@shg/types";
import { EntryIndex } from "./entry-index";

/** Each day's entries by who wrote them, so that an officer's hundredth entry of a day is checked as quickly as her first. */
export class DayAuthors {
    private readonly days = new Map<IsoDate, EntryIndex>();

    constructor(private readonly byDay: EntryIndex) {}

    entriesNotBy(authorId: Id, day: IsoDate): Entry[] {
        const byAuthor =
            this.days.get(day) ??
            new EntryIndex(
                (entry) => entry.authorId,
                () => this.byDay.get(day)
            );
        this.days.set(day, byAuthor);
        return byAuthor.sortedKeys().flatMap((other) => (other === authorId ? [] : byAuthor.get(other)));
    }

    track(entry: Entry, change: "add" | "delete"): void {
        this.days.get(entry.date)?.[change](entry);
    }
}
