import type { Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

export type MembersParams = {
    Members: undefined;
    /** `startSaving` is "Add myself", for an officer who has only kept the books so far. */
    MemberForm: { memberId?: Id; startSaving?: boolean } | undefined;
    MemberProfile: { memberId: Id };
    LeaveGroup: { memberId: Id };
};

export const membersScreens: ScreenTable<MembersParams> = {
    Members: onDemand(async () => (await import("../later-screens")).Members),
    MemberProfile: onDemand(async () => (await import("../later-screens")).MemberProfile),
    MemberForm: onDemand(async () => (await import("../later-screens")).MemberForm),
    LeaveGroup: onDemand(async () => (await import("../later-screens")).LeaveGroup),
};
