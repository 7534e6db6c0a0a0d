import type { CommandBody, Paise } from "@shg/types";
import { originOf } from "../books/entries";
import { sumOf } from "../money/sum";
import type { LeavingPlan } from "./leaving";

/** What becomes of the debt that her savings do not cover. */
export type RestOfDebt = "repay" | "writeOff";

export interface LeavingTotals {
    debt: Paise;
    setOff: Paise;
    repay: Paise;
    writeOff: Paise;
}

export function leavingTotalsOf({ loans }: LeavingPlan): LeavingTotals {
    const total = (part: keyof LeavingTotals) => sumOf(loans, (loan) => loan[part]);
    return { debt: total("debt"), setOff: total("setOff"), repay: total("repay"), writeOff: total("writeOff") };
}

export function settlementsOf({ loans }: LeavingPlan, rest: RestOfDebt): CommandBody<"leaveGroup">["settlements"] {
    return loans.map(({ loan, setOff, repay, writeOff }) => ({
        loanId: originOf(loan),
        setOff,
        repay: rest === "repay" ? repay : 0,
        writeOff: rest === "writeOff" ? writeOff : 0,
    }));
}
