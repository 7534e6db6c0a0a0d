import type { Id } from "@shg/types";
import type { ScreenTable } from "../../navigation/types";

export type MembersParams = {
    Members: undefined;
    MemberForm: { memberId?: Id } | undefined;
    MemberProfile: { memberId: Id };
};

export const membersScreens: ScreenTable<MembersParams> = {};
