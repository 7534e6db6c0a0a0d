import type { ScreenTable } from "../../navigation/types";

export type SyncParams = {
    Outbox: undefined;
};

export const syncScreens: ScreenTable<SyncParams> = {};
