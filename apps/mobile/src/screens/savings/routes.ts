import type { Id, IsoMonth } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";
import { ContributionForm } from "./ContributionForm";
import { SavingsSheet } from "./SavingsSheet";

export type SavingsParams = {
    SavingsSheet: { month?: IsoMonth } | undefined;
    ContributionForm: { memberId?: Id } | undefined;
    PayoutForm: { memberId?: Id } | undefined;
    ProfitShare: undefined;
    SavingsRegister: undefined;
    Dues: undefined;
};

export const savingsScreens: ScreenTable<SavingsParams> = {
    SavingsSheet,
    ContributionForm,
    PayoutForm: onDemand(async () => (await import("../rarer-screens")).PayoutForm),
    ProfitShare: onDemand(async () => (await import("../rarer-screens")).ProfitShare),
    SavingsRegister: onDemand(async () => (await import("../rarer-screens")).SavingsRegister),
    Dues: onDemand(async () => (await import("../rarer-screens")).Dues),
};
