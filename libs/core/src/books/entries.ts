import type { AccountId, BookRecord, Entry, Id } from "@shg/types";

export const CASH = "cash";
export const EXTERNAL = "external";

export type Movement = Pick<Entry, "from" | "to">;

export const NO_MOVEMENT: Movement = { from: EXTERNAL, to: EXTERNAL };
export const into = (account: AccountId): Movement => ({ from: EXTERNAL, to: account });
export const outOf = (account: AccountId): Movement => ({ from: account, to: EXTERNAL });

export const isEntry = (record: BookRecord): record is Entry => "amount" in record;
export const isStanding = (entry: Entry): boolean => entry.void === undefined;
export const movesMoney = ({ from, to }: Movement): boolean => from !== to;

/** The account that an entry's money enters or leaves; for a transfer, the one it leaves. */
export function accountOf({ from, to }: Movement): AccountId | null {
    if (from !== EXTERNAL) return from;
    return to === EXTERNAL ? null : to;
}

/** The id that stays the same through an entry's corrections. */
export const originOf = (entry: Entry): Id => entry.originId ?? entry.id;

/** The origin id of the loan that the entry is, repays or adjusts. */
export function loanIdOf(entry: Entry): Id | undefined {
    if (entry.kind === "loan") return originOf(entry);
    return "loanId" in entry ? entry.loanId : undefined;
}

export const loanIdsOf = (entries: readonly Entry[]): Id[] => [
    ...new Set(entries.flatMap((entry) => loanIdOf(entry) ?? [])),
];

/** A day in India ends at 18:30 UTC. Compared as text, since every entry in the books is asked. */
export function isBackDated(entry: Entry): boolean {
    if (entry.replaces || (entry.kind === "loan" && entry.opening)) return false;
    const { createdAt, date } = entry;
    return createdAt.startsWith(date) ? createdAt.slice(11) >= "18:30" : createdAt > date;
}

export const isIrregular = (entry: Entry): boolean =>
    !isStanding(entry) || entry.replaces !== undefined || isBackDated(entry);

export function compareText(first: string, second: string): number {
    return first < second ? -1 : first > second ? 1 : 0;
}

export function byCreation(first: BookRecord, second: BookRecord): number {
    return compareText(first.createdAt, second.createdAt) || compareText(first.id, second.id);
}

export function byDate(first: Entry, second: Entry): number {
    return compareText(first.date, second.date) || byCreation(first, second);
}
