import { CASH, EXTERNAL } from "@shg/core";
import type { categorySchema } from "@shg/types";
import type * as z from "zod";
import type { IconName } from "../../components/Icon";

export const moveNames = ["moneyIn", "moneyOut", "cashToBank", "bankToCash", "bankToBank"] as const;
export type Move = (typeof moveNames)[number];

/** A fixed place, or one that she chooses: among all accounts, or among the banks. */
export type End = typeof CASH | typeof EXTERNAL | "any" | "bank";

interface MoveShape {
    kind: "deposit" | "withdrawal" | "transfer";
    from: End;
    to: End;
    icon: IconName;
}

/** People call a transfer "depositing" too, so each is named by the way that the money goes. */
export const moves: Record<Move, MoveShape> = {
    moneyIn: { kind: "deposit", from: EXTERNAL, to: "any", icon: "cash-plus" },
    moneyOut: { kind: "withdrawal", from: "any", to: EXTERNAL, icon: "cash-minus" },
    cashToBank: { kind: "transfer", from: CASH, to: "bank", icon: "bank-transfer-in" },
    bankToCash: { kind: "transfer", from: "bank", to: CASH, icon: "bank-transfer-out" },
    bankToBank: { kind: "transfer", from: "bank", to: "bank", icon: "bank-transfer" },
};

/** These happen in the passbook, never in the cash box. */
export const bankSideOf: Partial<Record<z.output<typeof categorySchema>, "from" | "to">> = {
    bankInterest: "to",
    bankCharge: "from",
};

export function banksNeededFor(move: Move): number {
    return [moves[move].from, moves[move].to].filter((end) => end === "bank").length;
}

/** Starts from the account that she was looking at, where it fits. */
export function defaultEnds(move: Move, openBanks: string[], viewed: string | undefined): { from: string; to: string } {
    const viewedBank = openBanks.filter((id) => id === viewed);
    const banks = [...viewedBank, ...openBanks.filter((id) => id !== viewed)];
    const placeOf = (end: End) => {
        if (end === "bank") return banks.shift() ?? "";
        return end === "any" ? (viewedBank[0] ?? CASH) : end;
    };
    return { from: placeOf(moves[move].from), to: placeOf(moves[move].to) };
}
