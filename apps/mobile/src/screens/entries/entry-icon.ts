import type { Entry, EntryKind } from "@shg/types";
import type { IconName } from "../../components/Icon";

const icons: Record<EntryKind, IconName> = {
    contribution: "piggy-bank-outline",
    penaltyWaiver: "hand-heart-outline",
    payout: "cash-refund",
    profitShare: "chart-pie",
    deposit: "cash-plus",
    withdrawal: "cash-minus",
    transfer: "swap-horizontal",
    balanceCheck: "scale-balance",
    loan: "hand-coin-outline",
    repayment: "cash-check",
    interestAdjustment: "percent-outline",
    activityEntry: "storefront-outline",
};

export function entryIcon(entry: Entry): IconName {
    return entry.kind === "contribution" && entry.type === "penalty" ? "clock-alert-outline" : icons[entry.kind];
}
