import type { ScreenTable } from "../../navigation/types";

export type StatementsParams = {
    Statements: undefined;
};

export const statementsScreens: ScreenTable<StatementsParams> = {};
