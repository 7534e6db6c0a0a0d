import { formatRupees, type Split } from "@shg/core";
import type { Translate } from "@shg/translations";

export function lateText(t: Translate, days: number): string {
    return days === 1 ? t("loans.oneDayLate") : t("loans.daysLate", { days });
}

export function splitText(t: Translate, { interest, principal }: Split): string {
    return t("loans.detail.split", { interest: formatRupees(interest), principal: formatRupees(principal) });
}
