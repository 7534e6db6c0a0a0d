import type { AccountId } from "@shg/types";
import { accountFromMode } from "../accounts/mode";
import { into, type Movement, outOf } from "../books/entries";
import { mustFind } from "../books/lookup";
import type { Handlers } from "../commands/draft";
import { editRecord } from "../commands/edit-record";
import { recordEntry } from "../commands/record-entry";
import { knownMemberIds } from "../members/known-members";

export const activityMovement = (type: "income" | "expense", account: AccountId): Movement =>
    type === "income" ? into(account) : outOf(account);

export const activityCommands = {
    addActivity: (draft, { name, category, startDate, memberIds = [] }) =>
        draft.put({
            kind: "activity",
            id: draft.newId,
            ...draft.creationStamp,
            audit: [],
            name,
            category,
            startDate,
            memberIds: knownMemberIds(draft.books, memberIds, "memberIds"),
        }),

    editActivity(draft, changes, { id }) {
        const memberIds = changes.memberIds && knownMemberIds(draft.books, changes.memberIds, "memberIds");
        return editRecord(draft, mustFind(draft.books, "activity", id), { ...changes, memberIds });
    },

    addActivityEntry(draft, body, { id: activityId }) {
        const { type, amount, date, note } = body;
        const movement = activityMovement(type, accountFromMode(body));
        return recordEntry(draft, { kind: "activityEntry", activityId, type, amount, date, note, ...movement });
    },
} satisfies Partial<Handlers>;
