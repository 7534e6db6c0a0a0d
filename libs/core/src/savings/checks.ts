import { type EntryOf, limits } from "@shg/types";
import { mustFind } from "../books/lookup";
import type { Draft } from "../commands/draft";
import { shiftMonth } from "../dates/months";
import { isSaver } from "../members/savers";
import { Refusal } from "../refusal";

type MemberEntry = EntryOf<"contribution" | "penaltyWaiver" | "payout" | "profitShare">;

export function checkMemberEntry({ books, today }: Draft, entry: MemberEntry, isSameMember: boolean): void {
    const member = mustFind(books, "member", entry.memberId, "memberId");
    // Savings that were not paid out when she left stay hers to take.
    if (!isSaver(member) && !isSameMember && entry.kind !== "payout") {
        throw new Refusal("member_inactive", { field: "memberId", memberId: member.id });
    }
    if ("month" in entry && entry.month > shiftMonth(today, limits.monthsAhead)) {
        throw new Refusal("too_far_ahead", { field: "month" });
    }
}
