import type { ScreenTable } from "../../navigation/types";

export type GroupParams = {
    GroupHome: undefined;
    GroupForm: { edit?: boolean } | undefined;
};

export const groupScreens: ScreenTable<GroupParams> = {};
