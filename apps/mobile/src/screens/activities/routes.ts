import type { EntryOf, Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

export type ActivitiesParams = {
    Activities: undefined;
    ActivityDetail: { activityId: Id };
    ActivityForm: { activityId?: Id } | undefined;
    ActivityEntryForm: { activityId: Id; type: EntryOf<"activityEntry">["type"] };
};

export const activitiesScreens: ScreenTable<ActivitiesParams> = {
    Activities: onDemand(async () => (await import("../later-screens")).Activities),
    ActivityDetail: onDemand(async () => (await import("../later-screens")).ActivityDetail),
    ActivityForm: onDemand(async () => (await import("../later-screens")).ActivityForm),
    ActivityEntryForm: onDemand(async () => (await import("../later-screens")).ActivityEntryForm),
};
