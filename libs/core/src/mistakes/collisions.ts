import type { Command, ErrorBody, SheetPayment } from "@shg/types";
import type { Books } from "../books/books";
import { originOf } from "../books/entries";
import type { CommandContext } from "../commands/draft";
import { judge } from "../commands/judge";

type Batch = Command<"saveSheet" | "collectRepayments">;

const FIELD_OF_TYPE = { saving: "amount", extra: "extra", penalty: "penalty" } as const;

function standingCopies(books: Books, { duplicates = [] }: ErrorBody) {
    return duplicates.flatMap(({ existingId }) => books.entries.get(existingId) ?? []);
}

function sheetWithout(books: Books, sheet: Command<"saveSheet">, refusal: ErrorBody): Batch {
    const collided = [
        ...(refusal.rows ?? []).map((row) => ({ ...row, type: "saving" as const })),
        ...standingCopies(books, refusal).filter((entry) => entry.kind === "contribution"),
    ];
    const cleared = (row: SheetPayment) =>
        collided
            .filter(({ memberId, month }) => memberId === row.memberId && month === (row.month ?? sheet.params.month))
            .reduce<SheetPayment>((rest, { type }) => Object.assign({}, rest, { [FIELD_OF_TYPE[type]]: 0 }), row);
    const rows = sheet.body.rows
        .map(cleared)
        .filter((row) => row.amount || row.extra || row.penalty || row.waivePenalty);
    return { ...sheet, body: { ...sheet.body, rows } };
}

function collectionWithout(books: Books, collection: Command<"collectRepayments">, refusal: ErrorBody): Batch {
    const collided = new Set(standingCopies(books, refusal).map((entry) => ("loanId" in entry ? entry.loanId : null)));
    const rows = collection.body.rows.filter(({ loanId }) => {
        const loan = books.find("loan", loanId);
        return !loan || !collided.has(originOf(loan));
    });
    return { ...collection, body: { ...collection.body, rows } };
}

/** A sheet or collection less the parts that are already in the books. Null if nothing is left, or for any other command. */
export function withoutCollisions(books: Books, command: Command, context: CommandContext): Command | null {
    if (command.name !== "saveSheet" && command.name !== "collectRepayments") return null;
    let rest: Batch = command;
    // One round for the months that are already paid, and one for look-alike payments.
    for (const code of ["exceeds_due", "possible_duplicate"]) {
        const verdict = judge(books, rest, context);
        if (verdict.ok || verdict.error.code !== code) continue;
        rest =
            rest.name === "saveSheet"
                ? sheetWithout(books, rest, verdict.error)
                : collectionWithout(books, rest, verdict.error);
    }
    return rest.body.rows.length > 0 ? rest : null;
}
