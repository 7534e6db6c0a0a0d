import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";
import { GroupHome } from "./GroupHome";

export type GroupParams = {
    GroupHome: undefined;
    GroupForm: { edit?: boolean } | undefined;
};

export const groupScreens: ScreenTable<GroupParams> = {
    GroupHome,
    GroupForm: onDemand(async () => (await import("../later-screens")).GroupForm),
};
