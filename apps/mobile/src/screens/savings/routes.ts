import type { Id, IsoMonth } from "@shg/types";
import type { ScreenTable } from "../../navigation/types";

export type SavingsParams = {
    SavingsSheet: { month?: IsoMonth } | undefined;
    ContributionForm: { memberId?: Id } | undefined;
    PayoutForm: { memberId: Id };
    ProfitShare: undefined;
};

export const savingsScreens: ScreenTable<SavingsParams> = {};
