import type { Translate } from "@shg/translations";
import type { Command, CommandName } from "@shg/types";
import type { IconName } from "../../components/Icon";

const kinds = {
    createGroup: ["newGroup", "account-group"],
    editGroup: ["groupChange", "pencil-outline"],
    addMember: ["newMember", "account-plus-outline"],
    editMember: ["memberChange", "account-edit-outline"],
    leaveGroup: ["leaving", "account-arrow-right-outline"],
    addContribution: ["saving", "piggy-bank-outline"],
    saveSheet: ["sheet", "piggy-bank-outline"],
    payOutSavings: ["payout", "cash-minus"],
    shareProfit: ["profitShare", "chart-pie"],
    addBankAccount: ["newAccount", "bank-outline"],
    editBankAccount: ["accountChange", "bank-outline"],
    addTransaction: ["transfer", "swap-horizontal"],
    checkBalance: ["balanceCheck", "cash-check"],
    addLoan: ["loan", "hand-coin-outline"],
    addRepayment: ["repayment", "cash-refund"],
    collectRepayments: ["collection", "cash-refund"],
    setOffLoan: ["setOff", "hand-coin-outline"],
    writeOffLoan: ["writeOff", "hand-coin-outline"],
    adjustInterest: ["interest", "percent-outline"],
    addMeeting: ["meeting", "calendar"],
    editMeeting: ["meeting", "calendar"],
    addActivity: ["activity", "storefront-outline"],
    editActivity: ["activity", "storefront-outline"],
    addActivityEntry: ["income", "storefront-outline"],
    voidEntry: ["void", "cancel"],
    voidBatch: ["void", "cancel"],
    voidContribution: ["void", "cancel"],
    voidTransaction: ["void", "cancel"],
    voidLoan: ["void", "cancel"],
    voidRepayment: ["void", "cancel"],
    correctEntry: ["correction", "pencil-outline"],
    correctContribution: ["correction", "pencil-outline"],
    correctTransaction: ["correction", "pencil-outline"],
    correctLoan: ["correction", "pencil-outline"],
    correctRepayment: ["correction", "pencil-outline"],
} as const satisfies Record<CommandName, readonly [string, IconName]>;

function kindOf(command: Command) {
    if (command.name === "addContribution" || command.name === "addActivityEntry") return command.body.type;
    return command.name === "addTransaction" ? command.body.kind : kinds[command.name][0];
}

export function commandIcon(command: Command): IconName {
    return kinds[command.name][1];
}

/** "Loan · Rani". */
export function commandTitle(t: Translate, command: Command, subject: string): string {
    return [t(`sync.kind.${kindOf(command)}`), subject].filter(Boolean).join(" · ");
}
