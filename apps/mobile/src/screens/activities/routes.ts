import type { Id } from "@shg/types";
import type { ScreenTable } from "../../navigation/types";

export type ActivitiesParams = {
    Activities: undefined;
    ActivityDetail: { activityId: Id };
};

export const activitiesScreens: ScreenTable<ActivitiesParams> = {};
