import type { Command, ErrorBody, Id, IsoMonth, SheetPayment } from "@shg/types";
import type { Books } from "../books/books";
import { originOf } from "../books/entries";
import type { CommandContext } from "../commands/draft";
import { judge } from "../commands/judge";
import { recordsSomething } from "../savings/sheet";
import { standingCopies } from "./already-recorded";

type Sheet = Command<"saveSheet">;
type Batch = Command<"saveSheet" | "collectRepayments">;

const FIELD_OF_TYPE = { saving: "amount", extra: "extra", penalty: "penalty" } as const;

const covers = (sheet: Sheet, row: SheetPayment, { memberId, month }: { memberId: Id; month: IsoMonth }) =>
    memberId === row.memberId && month === (row.month ?? sheet.params.month);

function withRows(sheet: Sheet, change: (row: SheetPayment) => SheetPayment): Sheet {
    const rows = sheet.body.rows.map(change).filter(recordsSomething);
    return { ...sheet, body: { ...sheet.body, rows } };
}

function refusalOf(books: Books, batch: Batch, context: CommandContext, code: string): ErrorBody | undefined {
    const verdict = judge(books, batch, context);
    return !verdict.ok && verdict.error.code === code ? verdict.error : undefined;
}

function sheetWithout(books: Books, sheet: Sheet, context: CommandContext): Sheet {
    const overpaid = refusalOf(books, sheet, context, "exceeds_due")?.rows ?? [];
    // Only what the books already hold is taken off: the rest of a row is money that nobody else has recorded.
    const trimmed = withRows(sheet, (row) => {
        const paid = overpaid.find((month) => covers(sheet, row, month))?.paid ?? 0;
        return { ...row, amount: Math.max(0, row.amount - paid) };
    });

    const held = refusalOf(books, trimmed, context, "possible_duplicate");
    if (!held) return trimmed;
    const lookAlikes = standingCopies(books, held).filter((entry) => entry.kind === "contribution");
    // The second half of a month looks just like the first, which has been taken off already.
    const copies = lookAlikes.filter(
        ({ type, memberId, month }) =>
            type !== "saving" || !overpaid.some((each) => each.memberId === memberId && each.month === month)
    );
    const rest = withRows(trimmed, (row) =>
        copies
            .filter((copy) => covers(sheet, row, copy))
            .reduce<SheetPayment>((left, { type }) => Object.assign({}, left, { [FIELD_OF_TYPE[type]]: 0 }), row)
    );
    return copies.length < lookAlikes.length ? { ...rest, body: { ...rest.body, confirmDuplicate: true } } : rest;
}

function collectionWithout(books: Books, collection: Command<"collectRepayments">, context: CommandContext): Batch {
    const refusal = refusalOf(books, collection, context, "possible_duplicate");
    if (!refusal) return collection;
    const collided = new Set(standingCopies(books, refusal).map((entry) => ("loanId" in entry ? entry.loanId : null)));
    const rows = collection.body.rows.filter(({ loanId }) => {
        const loan = books.find("loan", loanId);
        return !loan || !collided.has(originOf(loan));
    });
    return { ...collection, body: { ...collection.body, rows } };
}

export const hasRows = (command: Command): command is Batch =>
    command.name === "saveSheet" || command.name === "collectRepayments";

/** A sheet or collection less the parts that are already in the books. Null if nothing is left, or for any other command. */
export function withoutCollisions(books: Books, command: Command, context: CommandContext): Command | null {
    if (!hasRows(command)) return null;
    const rest =
        command.name === "saveSheet"
            ? sheetWithout(books, command, context)
            : collectionWithout(books, command, context);
    return rest.body.rows.length > 0 ? rest : null;
}
