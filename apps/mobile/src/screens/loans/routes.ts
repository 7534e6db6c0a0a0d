import type { AccountId, Id, IsoDate, LoanDirection } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";

/** A `loanId` or `correctId` may be that of any version of the loan. */
export type LoansParams = {
    Loans: { direction?: LoanDirection } | undefined;
    LoanForm: { memberId?: Id; opening?: boolean; direction?: LoanDirection; correctId?: Id } | undefined;
    LoanDetail: { loanId: Id };
    RepaymentForm: { loanId: Id; closeEarly?: boolean };
    SetOffForm: { loanId: Id };
    WriteOffForm: { loanId: Id };
    InterestForm: { loanId: Id };
    /** With the date and account of the Savings sheet that it was opened from. */
    Collection: { date: IsoDate; account: AccountId } | undefined;
};

export const loansScreens: ScreenTable<LoansParams> = {
    Loans: onDemand(async () => (await import("../later-screens")).Loans),
    LoanDetail: onDemand(async () => (await import("../later-screens")).LoanDetail),
    LoanForm: onDemand(async () => (await import("../later-screens")).LoanForm),
    RepaymentForm: onDemand(async () => (await import("../later-screens")).RepaymentForm),
    SetOffForm: onDemand(async () => (await import("../later-screens")).SetOffForm),
    WriteOffForm: onDemand(async () => (await import("../later-screens")).WriteOffForm),
    InterestForm: onDemand(async () => (await import("../later-screens")).InterestForm),
    Collection: onDemand(async () => (await import("../later-screens")).Collection),
};
