import type { Id } from "@shg/types";
import type { ScreenTable } from "../../navigation/types";

export type MeetingsParams = {
    Meetings: undefined;
    MeetingDetail: { meetingId: Id };
};

export const meetingsScreens: ScreenTable<MeetingsParams> = {};
