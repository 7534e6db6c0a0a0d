import type { Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

export type SyncParams = {
    Outbox: undefined;
    FixItem: { itemId: Id };
    StrandedRecords: undefined;
};

const screens = () => import("./outbox-screens");

export const syncScreens: ScreenTable<SyncParams> = {
    Outbox: onDemand(async () => (await screens()).Outbox),
    FixItem: onDemand(async () => (await screens()).FixItem),
    StrandedRecords: onDemand(async () => (await screens()).StrandedRecords),
};
