import type { Id, IsoDate, Paise, ShareBasis } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding } from "../books/entries";
import { surplusOf } from "../books/position";
import type { Draft } from "../commands/draft";
import { saversOf } from "../members/savers";
import { sumOf } from "../money/sum";
import { Refusal } from "../refusal";

export interface Share {
    memberId: Id;
    amount: Paise;
}

/** A back-dated share cannot give away again what has been shared since. */
export function shareableSurplus(books: Books, date: IsoDate): Paise {
    return Math.min(surplusOf(books, date), surplusOf(books));
}

/** Shares round down; the leftover paise stay in the surplus. */
export function sharesOf(books: Books, amount: Paise, basis: ShareBasis, date: IsoDate): Share[] {
    const weights = saversOf(books)
        .filter(({ joinDate }) => joinDate <= date)
        .map(({ id }) => ({ memberId: id, weight: basis === "equal" ? 1 : books.balance(id, date) }));
    const totalWeight = BigInt(sumOf(weights, ({ weight }) => weight));
    if (totalWeight === 0n) return [];
    // BigInt, because an amount times a member's savings can pass 2^53.
    return weights
        .map(({ memberId, weight }) => ({ memberId, amount: Number((BigInt(amount) * BigInt(weight)) / totalWeight) }))
        .filter((share) => share.amount > 0);
}

export function previewShares(books: Books, amount: Paise, basis: ShareBasis, date: IsoDate) {
    const shares = sharesOf(books, amount, basis, date);
    const shared = sumOf(shares, (share) => share.amount);
    return { shares, shared, leftover: amount - shared };
}

/** For corrections, which are judged on the net result: one that lowers a share passes whatever the surplus is. */
export function checkSharesWithinSurplus({ books, entries }: Draft): void {
    const shares = entries.filter((entry) => entry.kind === "profitShare");
    const added = shares.find(isStanding);
    const growth = sumOf(shares, (share) => (isStanding(share) ? share.amount : -share.amount));
    if (!added || growth <= 0) return;
    const left = shareableSurplus(books, added.date);
    if (left < 0) throw new Refusal("exceeds_surplus", { field: "amount", available: Math.max(0, left + growth) });
}
