import type { IsoDate, Loan, Paise, Repayment } from "@shg/types";
import type { Books } from "../books/books";
import { NO_MOVEMENT, originOf } from "../books/entries";
import { sumOf } from "../money/sum";
import type { Payment } from "./account";
import { mostPayable } from "./overpayment";
import { replayLoan, type Split } from "./replay";
import { unpaidOf } from "./schedule";
import { accountOn, closingAmountOf } from "./standing";

export type RepaymentPreview =
    | ({ fits: true; outstandingAfter: Paise; droppedInterest: Paise } & Split)
    | { fits: false; max: Paise };

/** Sorts after every timestamp, as a repayment saved now would. */
const NOT_YET = "~";

/** What saving the repayment would do to the loan. */
export function previewRepayment(books: Books, loan: Loan, payment: Omit<Payment, "id">): RepaymentPreview {
    const loanId = originOf(loan);
    const stamps = { id: NOT_YET, createdAt: NOT_YET, createdBy: "", authorId: "" };
    const repayment: Repayment = { ...payment, ...stamps, ...NO_MOVEMENT, kind: "repayment", loanId, note: "" };
    const { account, splits, overpaidBy } = replayLoan(loan, [...books.entriesOfLoan(loanId), repayment]);
    const split = splits.get(repayment);
    if (overpaidBy || !split) return { fits: false, max: mostPayable(books, loan, repayment) };
    const payable = accountOn(books, loan, payment.date).mostPayableBy({
        date: payment.date,
        method: "payment",
        closeEarly: false,
    });
    const isEnded = account.rows.some(({ change }) => change?.entryId === NOT_YET);
    return {
        fits: true,
        ...split,
        outstandingAfter: account.outstanding,
        droppedInterest: isEnded && account.outstanding === 0 ? payable - payment.amount : 0,
    };
}

/** As much of the amount as a repayment on that date can be, since it must leave room for the later ones. */
export function asMuchAsFits(books: Books, loan: Loan, amount: Paise, date: IsoDate): Paise {
    const preview = previewRepayment(books, loan, { amount, date, method: "payment", closeEarly: false });
    return preview.fits ? amount : preview.max;
}

/** As the loan stood on the date: what was unpaid up to the end of that month, or else the next instalment. */
export function dueNowOf(books: Books, loan: Loan, date: IsoDate): Paise {
    const account = accountOn(books, loan, date);
    account.accrueTo(date);
    const due = sumOf(account.rows.slice(0, account.rowsUpToMonthOf(date)), unpaidOf);
    return asMuchAsFits(books, loan, due || (account.rows.map(unpaidOf).find((unpaid) => unpaid > 0) ?? 0), date);
}

/** As much of her savings as the loan can take on that date. */
export function mostSetOffOf(books: Books, loan: Loan, date: IsoDate): Paise {
    if (!loan.memberId) return 0;
    return Math.min(books.timeline(loan.memberId).lowestFrom(date).balance, closingAmountOf(books, loan, date));
}
