import type { ScreenTable } from "../../navigation/types";

export type ReportsParams = {
    Reports: undefined;
};

export const reportsScreens: ScreenTable<ReportsParams> = {};
