import { describe, expect, it } from "vitest";
import { addMonths } from "../dates/months";
import { planLeaving } from "../members/leaving";
import { rupees } from "../testing";
import { reallyPaidOf } from "./schedule";
import { closingAmountOf } from "./standing";
import { cashPayment, lendingGroup } from "./testing/lending-group";

function sixOfTwentyFourPaid() {
    const lent = lendingGroup({ principal: rupees(24_000), annualRatePct: 24, instalments: 24 });
    const paid = [1480, 1460, 1440, 1420, 1400, 1380].map((amount, month) =>
        lent.payOn(addMonths("2026-02-10", month), amount)
    );
    lent.group.today = "2026-07-25";
    return { ...lent, paid };
}

describe("closing ₹24,000 at 24% early, after 6 of 24 instalments", () => {
    it.each([
        ["2026-07-10", 18_000],
        ["2026-07-11", 18_360],
        ["2026-08-10", 18_360],
        ["2026-08-11", 18_700],
    ])("on %s costs ₹%d", (date, amount) => {
        const { group, loan } = sixOfTwentyFourPaid();
        expect(closingAmountOf(group.books, loan(), date)).toBe(rupees(amount));
    });

    it("takes ₹18,360, not ₹21,420, says what it dropped, and is undone by a void", () => {
        const { group, standing, payOn, split } = sixOfTwentyFourPaid();
        const before = standing();
        expect(before.stillPayable).toBe(rupees(21_420));
        expect(() => payOn("2026-07-25", 18_360.01, true)).toThrow("overpayment");
        const entryId = payOn("2026-07-25", 18_360, true);
        expect(split(entryId)).toEqual({ interest: rupees(360), principal: rupees(18_000) });
        expect(standing()).toMatchObject({ status: "closed", stillPayable: 0 });
        expect(standing().schedule[7]).toMatchObject({
            interestDue: 0,
            change: { cause: "closedEarly", earlierInterest: rupees(340), entryId },
        });
        group.void(entryId);
        expect(standing()).toEqual(before);
    });

    it("counts as an ordinary repayment once it no longer clears the loan", () => {
        const { group, standing, payOn, paid } = sixOfTwentyFourPaid();
        payOn("2026-07-25", 18_360, true);
        group.void(paid[5]);
        expect(standing()).toMatchObject({ status: "active", stillPayable: rupees(21_420 + 1380 - 18_360) });
        expect(standing().schedule.filter((row) => row.change)).toEqual([]);
    });

    it("leaves no room for a back-dated repayment", () => {
        const { payOn } = sixOfTwentyFourPaid();
        payOn("2026-07-25", 18_360, true);
        expect(() => payOn("2026-07-20", 1360)).toThrow("overpayment");
    });
});

describe("adjusting interest", () => {
    it("matches the bank's ₹1,019 where the schedule said ₹1,000, and is undone by a void", () => {
        const terms = { direction: "received", principal: rupees(100_000), instalments: 10 } as const;
        const { group, standing, onLoan } = lendingGroup(terms);
        const before = standing();
        const entryId = group.run("adjustInterest", { index: 1, interest: rupees(1019), reason: "Passbook" }, onLoan);
        expect(standing().schedule[0]).toMatchObject({
            principalDue: rupees(10_000),
            interestDue: rupees(1019),
            change: { cause: "adjusted", earlierInterest: rupees(1000), entryId },
        });
        group.void(entryId);
        expect(standing()).toEqual(before);
    });

    it.each([
        [{ index: 1, interest: 0 }, "interest_already_paid"],
        [{ index: 2, interest: rupees(2.99) }, "interest_already_paid"],
        [{ index: 4, interest: 0 }, "invalid_request"],
        [{ index: 3, interest: 0, reason: " " }, "invalid_request"],
        [{ index: 3, interest: 0, date: "2026-01-09" }, "before_start"],
    ])("after ₹415 is paid, %o is refused", (adjustment, code) => {
        const { group, payOn, onLoan } = lendingGroup();
        payOn("2026-02-10", 415);
        expect(group.refusal("adjustInterest", { reason: "Illness", ...adjustment }, onLoan).code).toBe(code);
    });

    it("waives what is unpaid, and the later of two adjustments stands", () => {
        const { group, standing, payOn, onLoan } = lendingGroup();
        payOn("2026-02-10", 415);
        group.run("adjustInterest", { index: 2, interest: rupees(5), reason: "Illness" }, onLoan);
        group.run("adjustInterest", { index: 2, interest: rupees(3), reason: "Illness" }, onLoan);
        expect(standing().stillPayable).toBe(rupees(804));
    });

    it("cannot be voided if what was paid would then be too much", () => {
        const { group, payOn, onLoan } = lendingGroup();
        const id = group.run("adjustInterest", { index: 1, interest: rupees(20), reason: "Passbook" }, onLoan);
        payOn("2026-02-10", 1232);
        expect(group.refusal("voidEntry", { reason: "Mistake" }, { id }).code).toBe("overpayment");
    });
});

describe("a write-off", () => {
    it("takes the principal from the surplus, drops the interest, moves no cash, and is undone by a void", () => {
        const { group, standing, payOn, onLoan } = lendingGroup();
        payOn("2026-02-10", 412);
        const before = { standing: standing(), summary: group.summary };
        expect(group.refusal("writeOffLoan", { date: group.today, reason: "" }, onLoan).field).toBe("reason");
        const id = group.run("writeOffLoan", { date: group.today, reason: "She has died" }, onLoan);
        expect(standing()).toMatchObject({ status: "closed", stillPayable: 0 });
        expect(standing().schedule.map((row) => row.change?.cause)).toEqual([undefined, "writtenOff", "writtenOff"]);
        expect(standing().schedule.map(reallyPaidOf)).toEqual([rupees(412), 0, 0]);
        const surplus = before.summary.surplus - rupees(800);
        expect(group.summary).toEqual({ ...before.summary, surplus, loansIssuedOutstanding: 0 });
        group.void(id);
        expect({ standing: standing(), summary: group.summary }).toEqual(before);
    });

    it("by a lender turns the debt into a grant, not income", () => {
        const { group, onLoan } = lendingGroup({ direction: "received", memberId: null, lenderName: "Gram Sangh" });
        const before = group.summary;
        group.run("writeOffLoan", { date: group.today, reason: "Loan waiver" }, onLoan);
        expect(group.summary).toEqual({ ...before, grants: rupees(1200), loansReceivedOutstanding: 0 });
    });

    it.each([{ annualRatePct: 0 }, { interestBasis: "balance" as const }])(
        "marks every instalment that it takes (%o)",
        (terms) => {
            const { group, standing, onLoan } = lendingGroup(terms);
            group.run("writeOffLoan", { date: group.today, reason: "She has died" }, onLoan);
            expect(standing().schedule.map((row) => row.change?.cause)).toEqual(Array(3).fill("writtenOff"));
        }
    );

    it.each(["writeOffLoan", "setOffLoan"] as const)("%s bars voiding the loan", (name) => {
        const { group, onLoan } = lendingGroup();
        group.run(name, { date: group.today, reason: "Agreed", amount: rupees(1200) }, onLoan);
        expect(group.refusal("voidLoan", { reason: "Mistake" }, onLoan).code).toBe("has_repayments");
    });
});

describe("savings of ₹8,000 against a debt of ₹10,200", () => {
    const debt = { principal: rupees(10_000), annualRatePct: 24, instalments: 10 };

    it("pay the interest first, as income, move no cash, and leave ₹2,200", () => {
        const { group, loan, split, onLoan, memberId } = lendingGroup(debt);
        const before = group.summary;
        const setOff = (amount: number) => ({ amount: rupees(amount), date: group.today });
        expect(group.refusal("setOffLoan", setOff(8000.01), onLoan).code).toBe("exceeds_savings");
        const id = group.run("setOffLoan", setOff(8000), onLoan);
        expect(split(id)).toEqual({ interest: rupees(200), principal: rupees(7800) });
        expect(closingAmountOf(group.books, loan(), group.today)).toBe(rupees(2200));
        expect(group.summary).toMatchObject({ cashInHand: before.cashInHand, surplus: before.surplus + rupees(200) });
        expect(group.books.balance(memberId)).toBe(0);
        group.void(id);
        expect(group.summary).toEqual(before);
    });

    it.each([
        [{ repay: rupees(2200), writeOff: 0 }, 92_200, 92_200],
        [{ repay: 0, writeOff: rupees(2200) }, 90_000, 90_000],
    ])("let her leave with %o", (rest, cash, surplus) => {
        const { group, memberId, loanId, standing, onLoan } = lendingGroup(debt);
        expect(group.refusal("editMember", { active: false }, { id: memberId }).code).toBe("has_outstanding_loan");
        expect(planLeaving(group.books, memberId, group.today)).toMatchObject({
            loans: [{ debt: rupees(10_200), setOff: rupees(8000), repay: rupees(2200), writeOff: rupees(2200) }],
            payout: 0,
        });
        const settlements = [{ loanId, setOff: rupees(8000), ...rest }];
        const leaving = { date: group.today, mode: "cash", note: "Moved away", settlements, payout: 0 } as const;
        group.run("leaveGroup", leaving, { id: memberId });
        expect(standing().status).toBe("closed");
        expect(group.summary).toMatchObject({ cashInHand: rupees(cash), surplus: rupees(surplus), totalSavings: 0 });
        expect(group.refusal("addRepayment", cashPayment(1, group.today), onLoan).code).toBe("overpayment");
    });
});
