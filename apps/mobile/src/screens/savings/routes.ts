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
    PayoutForm: onDemand(async () => (await import("./PayoutForm")).PayoutForm),
    ProfitShare: onDemand(async () => (await import("./ProfitShare")).ProfitShare),
    SavingsRegister: onDemand(async () => (await import("./SavingsRegister")).SavingsRegister),
    Dues: onDemand(async () => (await import("./Dues")).Dues),
};
