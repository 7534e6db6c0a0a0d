import type { Entry, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { parseAmount } from "../input/numbers";
import { foldText } from "../input/text";
import { nameBehind } from "./entry-facts";

export interface EntrySearch {
    findsEntry: (entry: Entry) => boolean;
    /** For a sheet's total, which is no entry's own amount. */
    findsAmount: (amount: Paise) => boolean;
    isAmount: boolean;
}

/** "412" also finds ₹412.50. */
const isAmount = (amount: Paise, sought: Paise | undefined) => amount === sought || amount - (amount % 100) === sought;

function amountIn(text: string): Paise | undefined {
    const parsed = parseAmount(text);
    return parsed.ok ? parsed.value : undefined;
}

/** Every word must be in the entry's name, note or void reason, or be its amount. Undefined for a blank query. */
export function searchFor(books: Books, query: string): EntrySearch | undefined {
    const folded = foldText(query);
    if (folded === "") return undefined;
    // "Rs. 500" is one amount, not two words.
    const wholeAmount = amountIn(folded);
    const words = (wholeAmount === undefined ? folded.split(" ") : [folded]).map((word) => {
        // The same few names and notes come back thousands of times, and folding is the slow part.
        const answers = new Map<string, boolean>([["", false]]);
        const isIn = (text: string) => {
            let answer = answers.get(text);
            if (answer === undefined) answers.set(text, (answer = foldText(text).includes(word)));
            return answer;
        };
        return { amount: amountIn(word), isIn };
    });
    return {
        findsAmount: (amount) => isAmount(amount, wholeAmount),
        isAmount: wholeAmount !== undefined,
        findsEntry: (entry) =>
            words.every(
                ({ amount, isIn }) =>
                    isAmount(entry.amount, amount) ||
                    isIn(entry.note) ||
                    isIn(nameBehind(books, entry)) ||
                    isIn(entry.void?.reason ?? "")
            ),
    };
}
