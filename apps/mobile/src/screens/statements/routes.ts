import type { Figure } from "@shg/core";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

export type StatementsParams = {
    Statements: undefined;
    FigureEntries: Figure & { period: string };
};

export const statementsScreens: ScreenTable<StatementsParams> = {
    Statements: onDemand(async () => (await import("../later-screens")).Statements),
    FigureEntries: onDemand(async () => (await import("../later-screens")).FigureEntries),
};
