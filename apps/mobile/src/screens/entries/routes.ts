import type { Id } from "@shg/types";
import type { ScreenTable } from "../../navigation/types";

export type EntriesParams = {
    EntryDetail: { entryId: Id };
    BatchDetail: { batchId: Id };
    Changes: undefined;
};

export const entriesScreens: ScreenTable<EntriesParams> = {};
