// The year on paper, in whole rupees. Nothing here comes from the app's own code, so that it can be held against it.

/** Interest on the first `months` instalments of a loan whose principal falls by `step` a month. */
function interestOn(principal: number, step: number, monthlyPct: number, months: number): number {
    let total = 0;
    for (let month = 0; month < months; month++) total += ((principal - month * step) * monthlyPct) / 100;
    return total;
}

export const opening = { cash: 2000, bank: 40_000, loans: 24_000 + 30_000 + 36_000, savings: 14 * 7200 + 7000 };
export const openingSurplus = opening.cash + opening.bank + opening.loans - opening.savings;

// ₹100 from April to September, then ₹200. Meena also clears her old ₹200, and Kamal saves ₹500 extra.
const yearOfSaving = 6 * 100 + 6 * 200;
const rekhaPaidIn = 6 * 100 + 2 * 200;
export const savingsReceived = 14 * yearOfSaving + rekhaPaidIn + 200 + 500;

// Asha pays six instalments and closes on the day of the seventh.
export const ashaClosesFor = 18_000 + 360;
// Rekha pays eight and leaves on the day of the ninth. Her savings pay its interest, then principal.
const rekha = { savings: 7200 + rekhaPaidIn, debt: 14_000 + 280 };
export const writtenOff = rekha.debt - rekha.savings;

export const principalReceived = 24_000 + 8 * 2000 + 36_000 + 9 * 3000 + 9 * 2000;
export const interestInCash =
    interestOn(24_000, 1000, 2, 7) +
    interestOn(30_000, 2000, 2, 8) +
    interestOn(36_000, 3000, 2, 12) +
    interestOn(60_000, 3000, 2, 9) +
    interestOn(40_000, 2000, 2, 9);
export const paidToBank = { principal: 9 * 5000, interest: interestOn(1_00_000, 5000, 1, 9) };

export const income = { interest: interestInCash + 280, penalties: 10, bankInterest: 612 + 845, dairy: 4500 + 7200 };
export const expenses = { interest: paidToBank.interest, bankCharge: 118, stationery: 150, dairy: 8000, writtenOff };
const sum = (amounts: Record<string, number>) => Object.values(amounts).reduce((total, each) => total + each);
export const totalIncome = sum(income);
export const totalExpenses = sum(expenses);
export const profit = totalIncome - totalExpenses;

// Thirteen have saved ₹9,000 and Kamal ₹9,500, so this share is a tenth of everyone's savings.
export const shared = (13 * 9000 + 9500) / 10;
export const saved = { most: 9000 + 900, kamal: 9500 + 950 };
export const ushaOwes = 60_000 - 9 * 3000;

const grant = 15_000;
const cashToBank = 15_000 + 50_000 + 60_000;
const cashIn = savingsReceived + principalReceived + interestInCash + income.penalties + income.dairy;
const cashOut = expenses.stationery + expenses.dairy + cashToBank;
// The bank's ₹1,00,000 came into the account and was lent on from it.
const bankIn = grant + income.bankInterest + cashToBank;
const bankOut = paidToBank.principal + paidToBank.interest + expenses.bankCharge;

export const closing = {
    cash: opening.cash + cashIn - cashOut,
    bank: opening.bank + bankIn - bankOut,
    loans: ushaOwes + (40_000 - 9 * 2000),
    savings: 13 * saved.most + saved.kamal,
    bankLoan: 1_00_000 - paidToBank.principal,
    grant,
    surplus: openingSurplus + profit - shared,
};
export const totalAssets = closing.cash + closing.bank + closing.loans;
export const totalFunds = closing.savings + closing.bankLoan + closing.grant + closing.surplus;
export const totalReceipts = cashIn + grant + income.bankInterest + 1_00_000;
export const totalPayments = expenses.stationery + expenses.dairy + bankOut + 60_000 + 40_000;
