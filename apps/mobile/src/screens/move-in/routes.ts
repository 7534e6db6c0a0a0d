import type { Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

export type MoveInParams = {
    /** The guide, from where she left it. Once it is finished, the opening balance sheet. */
    MoveIn: undefined;
    OpeningSavings: { memberId: Id };
};

export const moveInScreens: ScreenTable<MoveInParams> = {
    MoveIn: onDemand(async () => (await import("../later-screens")).MoveIn),
    OpeningSavings: onDemand(async () => (await import("../later-screens")).OpeningSavings),
};
