import type { Entry, Id, IsoMonth } from "@shg/types";
import { byField, EntryIndex } from "./entry-index";

interface Hers {
    byMonth: EntryIndex;
    stamp: object;
}

/** Each member's contributions and waivers by the month that they cover. */
export class MemberMonths {
    private readonly members = new Map<Id, Hers>();

    constructor(private readonly byMember: EntryIndex) {}

    of(memberId: Id): Readonly<Hers> {
        let hers = this.members.get(memberId);
        if (!hers) {
            hers = { byMonth: new EntryIndex(byField("month"), () => this.byMember.get(memberId)), stamp: {} };
            this.members.set(memberId, hers);
        }
        return hers;
    }

    track(entry: Entry & { memberId: Id; month: IsoMonth }, change: "add" | "delete"): void {
        const hers = this.members.get(entry.memberId);
        if (!hers) return;
        hers.byMonth[change](entry);
        hers.stamp = {};
    }
}
