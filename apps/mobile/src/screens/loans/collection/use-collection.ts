import {
    amountAsTyped,
    CASH,
    formatRupees,
    loansToCollect,
    modeOfAccount,
    monthOf,
    originOf,
    readCollection,
} from "@shg/core";
import { useBooks, useRemembered, useToday } from "@shg/redux";
import { problemText } from "@shg/translations";
import type { AccountId, Id, IsoDate, IsoMonth } from "@shg/types";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSave } from "../../../forms/use-save";

interface Unsaved {
    month: IsoMonth;
    /** As typed, by the loan's origin id. */
    amounts: Partial<Record<Id, string>>;
    account: AccountId;
    /** Only if she chose one. */
    date?: IsoDate;
}

const blankOf = (month: IsoMonth): Unsaved => ({ month, amounts: {}, account: CASH });

/** This month's collection as far as she has filled it in. It is kept on the phone until it is saved. */
export function useCollection(onSaved: () => void) {
    const { t } = useTranslation();
    const today = useToday();
    const month = monthOf(today);
    const due = useBooks((books) => loansToCollect(books, today));
    const [kept, keep, forget] = useRemembered("collection", blankOf(month));
    const { save, isSaving, refusal, error, clearError, dialog } = useSave();
    const [hasTried, setTried] = useState(false);
    const [sent, setSent] = useState<Unsaved>();

    // Last month's ticks must not pass for this month's.
    const { amounts, account, date = today } = kept.month === month ? kept : blankOf(month);
    const { rows, total, problems } = useMemo(() => readCollection(due, amounts), [due, amounts]);
    const update = useCallback(
        (changeOf: (unsaved: Unsaved) => Partial<Unsaved>) =>
            keep((previous) => {
                const unsaved = previous.month === month ? previous : blankOf(month);
                return { ...unsaved, ...changeOf(unsaved) };
            }),
        [keep, month]
    );
    const setAmount = useCallback(
        (loanId: Id, text: string) => update((unsaved) => ({ amounts: { ...unsaved.amounts, [loanId]: text } })),
        [update]
    );

    function tickAll(isTicked: boolean): void {
        const ticks = due.map(({ loan, standing }) => [
            originOf(loan),
            amounts[originOf(loan)]?.trim() || amountAsTyped(standing.dueThisMonth),
        ]);
        update(() => ({ amounts: isTicked ? Object.fromEntries(ticks) : {} }));
    }

    async function submit(): Promise<void> {
        setTried(true);
        setSent(kept);
        if (rows.length === 0 || problems.size > 0) return clearError();
        const body = { date, ...modeOfAccount(account), rows };
        const savedText = t("loans.collection.saved", { amount: formatRupees(total) });
        if (!(await save({ name: "collectRepayments", params: {}, body }, { savedText }))) return;
        setTried(false);
        forget();
        onSaved();
    }

    // A refusal is about the figures that were sent, so it goes when she changes them.
    const refused = sent === kept ? error : undefined;
    function errorOf(loanId: Id): string | undefined {
        const problem = hasTried ? problems.get(loanId) : undefined;
        if (problem) return problemText(t, problem);
        return refusal?.loanId === loanId ? refused : undefined;
    }
    const faulty = due.find(({ loan }) => errorOf(originOf(loan)))?.loan;
    const nothingTicked = hasTried && rows.length === 0 ? t("loans.collection.nothingTicked") : undefined;

    return {
        due,
        amounts,
        account,
        date,
        total,
        isSaving,
        dialog,
        setAmount,
        tickAll,
        errorOf,
        paidCount: rows.length,
        /** What stops it being saved, and the first loan at fault, whose row may be out of view. */
        fault: { loan: faulty, text: faulty ? errorOf(originOf(faulty)) : (refused ?? nothingTicked) },
        setDate: (chosen: IsoDate) => update(() => ({ date: chosen === today ? undefined : chosen })),
        setAccount: (chosen: AccountId) => update(() => ({ account: chosen })),
        submit: () => void submit(),
    };
}
