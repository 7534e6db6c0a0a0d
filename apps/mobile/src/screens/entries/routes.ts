import type { Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";
import { BatchDetail } from "./BatchDetail";
import { EntryDetail } from "./EntryDetail";

export type EntriesParams = {
    EntryDetail: { entryId: Id };
    CorrectEntry: { entryId: Id };
    BatchDetail: { batchId: Id };
    Changes: undefined;
};

export const entriesScreens: ScreenTable<EntriesParams> = {
    EntryDetail,
    BatchDetail,
    CorrectEntry: onDemand(async () => (await import("../rarer-screens")).CorrectEntry),
    Changes: onDemand(async () => (await import("../rarer-screens")).Changes),
};
