import type { Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

export type MeetingsParams = {
    Meetings: undefined;
    MeetingDetail: { meetingId: Id };
    MeetingForm: { meetingId?: Id } | undefined;
    MeetingRecord: { meetingId: Id };
};

export const meetingsScreens: ScreenTable<MeetingsParams> = {
    Meetings: onDemand(async () => (await import("../later-screens")).Meetings),
    MeetingDetail: onDemand(async () => (await import("../later-screens")).MeetingDetail),
    MeetingForm: onDemand(async () => (await import("../later-screens")).MeetingForm),
    MeetingRecord: onDemand(async () => (await import("../later-screens")).MeetingRecord),
};
