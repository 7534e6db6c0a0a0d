import type { Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";
import { MemberProfile } from "./MemberProfile";
import { Members } from "./Members";

export type MembersParams = {
    Members: undefined;
    /** `startSaving` is "Add myself", for an officer who has only kept the books so far. */
    MemberForm: { memberId?: Id; startSaving?: boolean } | undefined;
    MemberProfile: { memberId: Id };
    LeaveGroup: { memberId: Id };
};

export const membersScreens: ScreenTable<MembersParams> = {
    Members,
    MemberProfile,
    MemberForm: onDemand(async () => (await import("../rarer-screens")).MemberForm),
    LeaveGroup: onDemand(async () => (await import("../rarer-screens")).LeaveGroup),
};
