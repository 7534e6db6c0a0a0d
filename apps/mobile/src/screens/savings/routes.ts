import type { Id, IsoMonth } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

export type SavingsParams = {
    SavingsSheet: { month?: IsoMonth } | undefined;
    ContributionForm: { memberId?: Id } | undefined;
    PayoutForm: { memberId?: Id } | undefined;
    ProfitShare: undefined;
    SavingsRegister: undefined;
    Dues: undefined;
};

export const savingsScreens: ScreenTable<SavingsParams> = {
    SavingsSheet: onDemand(async () => (await import("../later-screens")).SavingsSheet),
    ContributionForm: onDemand(async () => (await import("../later-screens")).ContributionForm),
    PayoutForm: onDemand(async () => (await import("../later-screens")).PayoutForm),
    ProfitShare: onDemand(async () => (await import("../later-screens")).ProfitShare),
    SavingsRegister: onDemand(async () => (await import("../later-screens")).SavingsRegister),
    Dues: onDemand(async () => (await import("../later-screens")).Dues),
};
