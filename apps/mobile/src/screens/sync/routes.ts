import type { Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

export type SyncParams = {
    Outbox: undefined;
    FixItem: { itemId: Id };
    StrandedRecords: undefined;
};

export const syncScreens: ScreenTable<SyncParams> = {
    Outbox: onDemand(async () => (await import("../later-screens")).Outbox),
    FixItem: onDemand(async () => (await import("../later-screens")).FixItem),
    StrandedRecords: onDemand(async () => (await import("../later-screens")).StrandedRecords),
};
