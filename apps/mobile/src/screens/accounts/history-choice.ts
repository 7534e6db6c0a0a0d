import { type HistoryType, parsePeriod } from "@shg/core";
import type { AccountId } from "@shg/types";

/** The filters as they are remembered. Whatever is left out is not filtered on. */
export interface HistoryChoice {
    account?: AccountId;
    /** A month or a financial year, as a period's key. */
    period?: string;
    type?: HistoryType;
}

export const isFiltered = ({ account, period, type }: HistoryChoice) => (account ?? period ?? type) !== undefined;

export const spanOf = ({ period }: HistoryChoice) => (period ? parsePeriod(period) : undefined);
