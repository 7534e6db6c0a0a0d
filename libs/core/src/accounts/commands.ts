import { depositCategorySchema, limits, withdrawalCategorySchema } from "@shg/types";
import { into, NO_MOVEMENT, outOf } from "../books/entries";
import { mustFind } from "../books/lookup";
import type { Facts, Handlers } from "../commands/draft";
import { editRecord } from "../commands/edit-record";
import { recordBatchEntry, recordEntry } from "../commands/record-entry";
import { validated } from "../commands/validate";
import { invalidField, Refusal } from "../refusal";
import { checkAccountOpen } from "./checks";

export function kindAndCategory(kind: "deposit" | "withdrawal" | "transfer", category: string | null | undefined) {
    if (kind === "deposit") {
        return { kind, category: validated(depositCategorySchema, category ?? "otherIncome", "category") };
    }
    if (kind === "withdrawal") {
        return { kind, category: validated(withdrawalCategorySchema, category ?? "otherExpense", "category") };
    }
    if (category) throw invalidField("category", "a transfer has no category");
    return { kind };
}

export const accountCommands = {
    addBankAccount(draft, body) {
        const max = limits.bankAccountsPerGroup;
        if (draft.books.bankAccounts.size >= max) throw new Refusal("limit_reached", { max });
        return draft.put({
            kind: "bankAccount",
            id: draft.newId,
            ...draft.creationStamp,
            audit: [],
            bankName: body.bankName,
            branch: body.branch ?? "",
            accountLast4: body.accountLast4 ?? "",
            openingBalance: body.openingBalance ?? 0,
            openedLater: body.openedLater ?? false,
            closed: false,
        });
    },

    editBankAccount(draft, changes, { id }) {
        const { books } = draft;
        editRecord(draft, mustFind(books, "bankAccount", id), changes);
        if (mustFind(books, "bankAccount", id).closed && books.balance(id) !== 0) {
            throw new Refusal(changes.closed ? "account_not_empty" : "account_closed", { accountId: id });
        }
        return id;
    },

    addTransaction: (draft, { kind, category, amount, date, from, to, note }) =>
        recordEntry(draft, { ...kindAndCategory(kind, category), amount, date, from, to, note }),

    checkBalance(draft, { accountId, counted, date, note, bookDifference }) {
        checkAccountOpen(draft.books, accountId);
        const expected = draft.books.balance(accountId, date);
        const check: Facts = { kind: "balanceCheck", accountId, amount: counted, expected, date, note, ...NO_MOVEMENT };
        if (!bookDifference) return recordEntry(draft, check);

        if (!note) throw invalidField("note", "booking a difference needs a reason");
        // An entry that arrived meanwhile may be the very thing that explains the difference.
        if (bookDifference !== counted - expected) throw new Refusal("books_changed", { accountId });
        const booked = { amount: Math.abs(bookDifference), date, note };
        recordBatchEntry(
            draft,
            "difference",
            bookDifference > 0
                ? { kind: "deposit", category: "countExcess", ...into(accountId), ...booked }
                : { kind: "withdrawal", category: "countShortage", ...outOf(accountId), ...booked }
        );
        return recordEntry(draft, { ...check, batchId: draft.newId });
    },
} satisfies Partial<Handlers>;
