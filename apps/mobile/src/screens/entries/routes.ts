import type { Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

export type EntriesParams = {
    EntryDetail: { entryId: Id };
    CorrectEntry: { entryId: Id };
    BatchDetail: { batchId: Id };
    Changes: undefined;
};

export const entriesScreens: ScreenTable<EntriesParams> = {
    EntryDetail: onDemand(async () => (await import("../later-screens")).EntryDetail),
    BatchDetail: onDemand(async () => (await import("../later-screens")).BatchDetail),
    CorrectEntry: onDemand(async () => (await import("../later-screens")).CorrectEntry),
    Changes: onDemand(async () => (await import("../later-screens")).Changes),
};
