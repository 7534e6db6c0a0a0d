import type { Id, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding } from "../books/entries";
import { sumOf } from "../money/sum";

export function activityResultOf(books: Books, activityId: Id): { income: Paise; expense: Paise; profit: Paise } {
    const totalOf = (type: "income" | "expense") =>
        sumOf(books.entriesOfActivity(activityId), (entry) =>
            entry.kind === "activityEntry" && entry.type === type && isStanding(entry) ? entry.amount : 0
        );
    const income = totalOf("income");
    const expense = totalOf("expense");
    return { income, expense, profit: income - expense };
}
