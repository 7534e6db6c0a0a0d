import type { AccountId, Entry } from "@shg/types";
import { EXTERNAL, isStanding, type Movement } from "./entries";
import type { Head } from "./heads";
import type { Post } from "./postings";

export type MoneyFlow = "in" | "out";

/** As one account sees it, or as the whole group does, for which a transfer is neither in nor out. */
export function flowOf({ from, to }: Movement, account?: AccountId): MoneyFlow | undefined {
    if (from === to) return undefined;
    if (account === undefined ? from === EXTERNAL : to === account) return "in";
    return (account === undefined ? to === EXTERNAL : from === account) ? "out" : undefined;
}

/** Holds all the money that has gone that way through one account, or else through the whole group. */
export const turnoverHeadOf = (flow: MoneyFlow, account: AccountId = "group"): Head => `${flow} ${account}`;

export function postTurnover(entry: Entry, post: Post): void {
    if (!isStanding(entry)) return;
    for (const account of [undefined, entry.from, entry.to]) {
        const flow = account !== EXTERNAL && flowOf(entry, account);
        if (flow) post(turnoverHeadOf(flow, account), entry.amount, entry.date);
    }
}
