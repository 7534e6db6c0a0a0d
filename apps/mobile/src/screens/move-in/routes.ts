import type { ScreenTable } from "../../navigation/types";

export type MoveInParams = {
    MoveIn: undefined;
};

export const moveInScreens: ScreenTable<MoveInParams> = {};
