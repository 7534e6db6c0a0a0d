import type { Translate } from "@shg/translations";
import type { Paise } from "@shg/types";
import type { Total } from "../document";

export const profitTotal = (t: Translate, amount: Paise): Total => ({
    label: t(amount < 0 ? "reports.income.loss" : "reports.income.profit"),
    amount,
    isMain: true,
});
