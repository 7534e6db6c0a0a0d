import { sumOf } from "@shg/core";
import type { Command, IsoDate, Paise } from "@shg/types";

/** The figure by which an officer knows the entry. It needs no books, which the phone may no longer hold. */
export function amountOfCommand(command: Command): Paise | undefined {
    if (command.name === "saveSheet") {
        return sumOf(command.body.rows, ({ amount, extra = 0, penalty = 0 }) => amount + extra + penalty);
    }
    if (command.name === "collectRepayments") return sumOf(command.body.rows, ({ amount }) => amount);
    if (command.name === "checkBalance") return command.body.counted;
    if (command.name === "adjustInterest") return command.body.interest;
    if (command.name === "leaveGroup") return command.body.payout;
    const { body } = command;
    return ("amount" in body ? body.amount : undefined) ?? ("principal" in body ? body.principal : undefined);
}

export function dateOfCommand({ body }: Command): IsoDate | undefined {
    return ("date" in body ? body.date : undefined) ?? ("startDate" in body ? body.startDate : undefined);
}
