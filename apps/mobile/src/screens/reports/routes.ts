import type { ReportSubject } from "@shg/reports";
import type { AccountId, Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

/** What to start from. `period` is a month or either kind of year. */
export interface ReportChoice {
    subject?: ReportSubject;
    period?: string;
    memberId?: Id;
    account?: AccountId;
}

export type ReportsParams = {
    Reports: ReportChoice | undefined;
};

export const reportsScreens: ScreenTable<ReportsParams> = {
    Reports: onDemand(async () => (await import("./Reports")).Reports),
};
