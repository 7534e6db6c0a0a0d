import type { Id, LoanDirection } from "@shg/types";
import type { ScreenTable } from "../../navigation/types";

export type LoansParams = {
    Loans: undefined;
    LoanForm: { memberId?: Id; opening?: boolean; direction?: LoanDirection; correctId?: Id } | undefined;
    LoanDetail: { loanId: Id };
    Collection: undefined;
};

export const loansScreens: ScreenTable<LoansParams> = {};
