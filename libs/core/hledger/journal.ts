import type { BookRecord, Entry, Loan } from "@shg/types";

// Written from the ledger rules and the raw records alone. It calls nothing in core, so that it is a second opinion.

type Line = [account: string, paise: number];

const OPENING = "1900-01-01";
const place = (id: string) => (id === "cash" ? "assets:cash" : `assets:bank:${id}`);
const savings = (memberId: string) => `liabilities:savings:${memberId}`;
const principal = (loan: Loan) =>
    `${loan.direction === "issued" ? "assets" : "liabilities"}:loans:${loan.originId ?? loan.id}`;

/** The last posting has no amount, so hledger works the surplus out itself. */
function transaction(date: string, lines: Line[]): string {
    const postings = lines.map(([account, paise]) => `    ${account}  ${(paise / 100).toFixed(2)}`);
    return [date, ...postings, "    equity:surplus", ""].join("\n");
}

function counterpart(entry: Entry, loans: Map<string, Loan>, principalPartOf: (entry: Entry) => number): Line[] {
    if (entry.kind === "contribution" && entry.type !== "penalty") return [[savings(entry.memberId), -entry.amount]];
    if (entry.kind === "payout") return [[savings(entry.memberId), entry.amount]];
    if (entry.kind === "profitShare" && entry.from === "external") return [[savings(entry.memberId), -entry.amount]];
    if (entry.kind === "deposit" && entry.category === "grant") return [["equity:grants", -entry.amount]];
    if (entry.kind === "loan") return [[principal(entry), entry.direction === "issued" ? entry.amount : -entry.amount]];
    if (entry.kind !== "repayment") return [];
    const loan = loans.get(entry.loanId)!;
    const lines: Line[] = [[principal(loan), principalPartOf(entry) * (loan.direction === "issued" ? -1 : 1)]];
    if (entry.method === "writeOff" && loan.direction === "received") lines.push(["equity:grants", -entry.amount]);
    return entry.method === "setOff" ? [...lines, [savings(loan.memberId!), entry.amount]] : lines;
}

/** How much of a repayment is principal is the one figure taken from the app; the loan tests check that. */
export function journalOf(records: BookRecord[], principalPartOf: (entry: Entry) => number): string {
    const entries = records.filter((record): record is Entry => "amount" in record && !record.void);
    const loans = new Map(
        entries.filter((entry) => entry.kind === "loan").map((loan) => [loan.originId ?? loan.id, loan])
    );
    const openings = records.flatMap((record): Line[] => {
        if (record.kind === "group")
            return [
                ["assets:cash", record.openingCash],
                ["equity:grants", -record.openingGrants],
            ];
        if (record.kind === "bankAccount") return [[place(record.id), record.openingBalance]];
        return record.kind === "member" ? [[savings(record.id), -record.openingSavings]] : [];
    });
    const moves = entries.map((entry) => {
        const lines = counterpart(entry, loans, principalPartOf);
        if (entry.from !== "external") lines.push([place(entry.from), -entry.amount]);
        if (entry.to !== "external") lines.push([place(entry.to), entry.amount]);
        return transaction(entry.kind === "loan" && entry.opening ? OPENING : entry.date, lines);
    });
    return [transaction(OPENING, openings), ...moves].join("\n");
}
