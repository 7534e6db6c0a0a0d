import { limits } from "@shg/types";
import type { Handlers } from "../commands/draft";
import { Refusal } from "../refusal";
import { changeMember, checkMember, storedPhone } from "./change-member";
import { leaveGroup } from "./leaving";
import { newMember } from "./new-member";

export const memberCommands = {
    addMember(draft, { id: _id, confirmDuplicate: _confirmed, ...fields }) {
        const { members } = draft.books;
        const phone = storedPhone(fields.phone);
        if (phone === draft.actor.phone && members.get(draft.authorId)?.saves === false) {
            // The bookkeeper is adding herself. A form's default role must not cost her her office.
            return changeMember(draft, draft.authorId, { ...fields, role: "officer", saves: fields.saves ?? true });
        }
        if (members.size >= limits.membersPerGroup) throw new Refusal("limit_reached", { max: limits.membersPerGroup });
        const member = newMember(draft, draft.newId, { ...fields, phone });
        draft.put(member);
        checkMember(draft, member);
        return member.id;
    },

    editMember: (draft, changes, { id }) => changeMember(draft, id, changes),

    leaveGroup,
} satisfies Partial<Handlers>;
