import type { Page } from "@playwright/test";
import * as paper from "./figures";
import { choose, expectFigures, t, within } from "./screen";

const { opening, closing, income, expenses } = paper;

export function expectGroupHome(page: Page): Promise<void> {
    return expectFigures(page, {
        "total-savings": closing.savings,
        "loans-outstanding": closing.loans,
        "cash-in-hand": closing.cash,
        "bank-balance": closing.bank,
        "group-owes": closing.bankLoan,
    });
}

export function expectStatements(page: Page): Promise<void> {
    const turnTo = (name: string) => page.getByRole("tab", { name }).click();
    return within(page, "statements", async () => {
        await choose(page, t("statements.period.financialYear"));
        await expectFigures(page, {
            "opening-total": opening.cash + opening.bank,
            "receipts-savings": paper.savingsReceived,
            "receipts-loansIssued": paper.principalReceived,
            "receipts-interestReceived": paper.interestInCash,
            "receipts-total": paper.totalReceipts,
            "payments-loansReceived": paper.paidToBank.principal,
            "payments-total": paper.totalPayments,
            "closing-total": closing.cash + closing.bank,
        });
        await turnTo(t("statements.incomeAndExpenses"));
        await expectFigures(page, {
            "income-interestReceived": income.interest,
            "income-penalties": income.penalties,
            "income-total": paper.totalIncome,
            "expenses-interestPaid": expenses.interest,
            "expenses-writtenOff": expenses.writtenOff,
            "expenses-total": paper.totalExpenses,
            "surplus-profit": paper.profit,
            "surplus-total": closing.surplus,
        });
        await turnTo(t("statements.balanceSheet"));
        await expectFigures(page, {
            "assets-loansIssued": closing.loans,
            "assets-total": paper.totalAssets,
            "funds-savings": closing.savings,
            "funds-loansReceived": closing.bankLoan,
            "funds-grants": closing.grant,
            "funds-surplus": closing.surplus,
            "funds-total": paper.totalFunds,
        });
    });
}
