import type { IsoDate, Paise } from "@shg/types";
import { sumOf } from "../money/sum";
import type { Books } from "./books";
import { CASH } from "./entries";
import { type Head, SURPLUS } from "./heads";

/** cashInHand + bankBalance + loansIssuedOutstanding = totalSavings + loansReceivedOutstanding + grants + surplus */
export interface Position {
    cashInHand: Paise;
    bankBalance: Paise;
    loansIssuedOutstanding: Paise;
    totalSavings: Paise;
    loansReceivedOutstanding: Paise;
    grants: Paise;
    surplus: Paise;
}

/** Summed from the entries, never taken as the difference of the two sides, so that the identity is a real check. */
export function surplusOf(books: Books, date?: IsoDate): Paise {
    return sumOf(SURPLUS, ([head, weight]) => weight * books.balance(head, date));
}

/** Now, or at the end of a day. `OPENING_DAY` gives the opening balance sheet. */
export function positionOf(books: Books, date?: IsoDate): Position {
    const balance = (head: Head) => books.balance(head, date);
    return {
        cashInHand: balance(CASH),
        bankBalance: sumOf(books.bankAccounts.keys(), balance),
        loansIssuedOutstanding: balance("loansIssued"),
        totalSavings: balance("savings"),
        loansReceivedOutstanding: balance("loansReceived"),
        grants: balance("grants"),
        surplus: surplusOf(books, date),
    };
}

export function totalAssetsOf(position: Position): Paise {
    return position.cashInHand + position.bankBalance + position.loansIssuedOutstanding;
}

export function totalFundsOf(position: Position): Paise {
    return position.totalSavings + position.loansReceivedOutstanding + position.grants + position.surplus;
}
