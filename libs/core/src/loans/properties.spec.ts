import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { verifyBooks } from "../books/verify";
import { addDays } from "../dates/days";
import { sumOf } from "../money/sum";
import { standingRepaymentsOf } from "./checks";
import { scheduleTotalsOf } from "./history";
import { previewRepayment } from "./repayment-preview";
import { unpaidOf } from "./schedule";
import { closingAmountOf } from "./standing";
import { lendingGroup } from "./testing/lending-group";

const START = "2026-01-31";
const TODAY = addDays(START, 500);

const someTerms = fc.record({
    direction: fc.constantFrom("issued" as const, "received" as const),
    principal: fc.integer({ min: 1, max: 1_000_000 }),
    annualRatePct: fc.integer({ min: 0, max: 12_000 }).map((hundredths) => hundredths / 100),
    instalments: fc.integer({ min: 1, max: 60 }),
});
const someStep = fc.record({
    action: fc.constantFrom("pay", "pay", "pay", "pay", "setOff", "adjust", "close", "writeOff", "void"),
    date: fc.integer({ min: 0, max: 500 }).map((days) => addDays(START, days)),
    percent: fc.integer({ min: 1, max: 45 }),
});
const someSteps = fc.array(someStep, { maxLength: 10 });

type Lent = ReturnType<typeof lendingGroup>;
type Step = typeof someStep extends fc.Arbitrary<infer Value> ? Value : never;

const amountOf = ({ loan }: Lent, { percent }: Step) => Math.ceil((loan().amount * percent) / 100);

/** Gives the id of what it recorded, if that was accepted. */
function play(lent: Lent, step: Step): string | undefined {
    const { group, loan, loanId, onLoan } = lent;
    const { date, percent } = step;
    const amount = amountOf(lent, step);
    const reason = "Agreed";
    const entries = group.books.entriesOfLoan(loanId);
    const closing = { amount: closingAmountOf(group.books, loan(), date), closeEarly: true };
    const commands = {
        pay: group.command("addRepayment", { amount, date, mode: "cash" }, onLoan),
        close: group.command("addRepayment", { ...closing, date, mode: "cash" }, onLoan),
        setOff: group.command("setOffLoan", { amount, date }, onLoan),
        writeOff: group.command("writeOffLoan", { date, reason }, onLoan),
        adjust: group.command("adjustInterest", { index: (percent % 4) + 1, interest: percent * 7, reason }, onLoan),
        void: group.command("voidEntry", { reason }, { id: entries[percent % entries.length]?.id ?? group.id }),
    };
    const verdict = group.submit(commands[step.action]);
    return verdict.ok ? verdict.resultId : undefined;
}

describe.each(["schedule", "balance"] as const)("with interest on the %s", (interestBasis) => {
    const options = { seed: 5, numRuns: 120 };
    const lend = (terms: object) => lendingGroup({ ...terms, interestBasis, startDate: START }, TODAY);
    const resultOf = (terms: object, steps: Step[]) => {
        const lent = lend(terms);
        const ids = steps.map((step) => play(lent, { ...step, action: "pay" }));
        fc.pre(!ids.includes(undefined));
        return [lent.standing(), lent.group.summary];
    };
    const forAnyLoan = (check: (lent: Lent, next: Step) => void) =>
        fc.assert(
            fc.property(someTerms, someSteps, someStep, (terms, steps, next) => {
                const lent = lend(terms);
                for (const step of steps) play(lent, step);
                check(lent, next);
            }),
            options
        );

    it("principal parts sum to the principal, and a loan is closed exactly when nothing is payable", () => {
        forAnyLoan(({ loan, standing }) => {
            const { schedule, status, stillPayable } = standing();
            expect(scheduleTotalsOf(schedule).principal).toBe(loan().amount);
            expect(status === "closed").toBe(stillPayable === 0);
            expect(schedule.filter((row) => row.interestPaid > row.interestDue)).toEqual([]);
        });
    });

    it("the figures at the top agree with the schedule", () => {
        forAnyLoan(({ standing }) => {
            const { schedule, overdueAmount, nextDue } = standing();
            const next = schedule.find(({ status }) => status === "due" || status === "partial");
            expect(overdueAmount).toBe(sumOf(schedule, (row) => (row.status === "overdue" ? unpaidOf(row) : 0)));
            expect(nextDue).toEqual(next ? { date: next.dueDate, amount: unpaidOf(next) } : null);
        });
    });

    it("splits sum to the amounts paid, and the books balance", () => {
        forAnyLoan(({ group, loan, standing, split }) => {
            const repayments = standingRepaymentsOf(group.books, loan());
            const splits = repayments.map(({ id }) => split(id));
            expect(splits.filter(({ interest, principal }) => interest < 0 || principal < 0)).toEqual([]);
            expect(splits.map((each) => each.interest + each.principal)).toEqual(repayments.map((each) => each.amount));
            expect(sumOf(splits, (each) => each.principal)).toBe(loan().amount - standing().outstanding);
            expect(sumOf(splits, (each) => each.interest)).toBe(scheduleTotalsOf(standing().schedule).interestPaid);
            expect(verifyBooks(group.books.records())).toEqual([]);
        });
    });

    it("a void returns the loan and the books to what they were", () => {
        forAnyLoan((lent, next) => {
            const before = [lent.standing(), lent.group.summary];
            const id = next.action === "void" ? undefined : play(lent, next);
            if (id) lent.group.void(id);
            expect([lent.standing(), lent.group.summary]).toEqual(before);
        });
    });

    it("the preview of a repayment is what saving it does", () => {
        forAnyLoan((lent, next) => {
            const payment = { amount: amountOf(lent, next), date: next.date, closeEarly: false };
            const preview = previewRepayment(lent.group.books, lent.loan(), { ...payment, method: "payment" });
            const id = play(lent, { ...next, action: "pay" });
            const saved = id && { fits: true, ...lent.split(id), outstandingAfter: lent.standing().outstanding };
            expect(preview).toMatchObject(saved || { fits: false });
        });
    });

    it("the order in which repayments arrive changes nothing", () => {
        const twoOrders = someSteps.chain((steps) =>
            fc.tuple(fc.constant(steps), fc.shuffledSubarray(steps, { minLength: steps.length }))
        );
        fc.assert(
            fc.property(someTerms, twoOrders, (terms, [steps, shuffled]) => {
                expect(resultOf(terms, shuffled)).toEqual(resultOf(terms, steps));
            }),
            options
        );
    });
});
