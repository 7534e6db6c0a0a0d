import {
    amountAsTyped,
    CASH,
    formatRupees,
    loansToCollect,
    modeOfAccount,
    monthOf,
    nameBehind,
    originOf,
    readCollection,
} from "@shg/core";
import { useBooks, useRemembered, useToday } from "@shg/redux";
import { problemText } from "@shg/translations";
import type { AccountId, Id, IsoDate, IsoMonth } from "@shg/types";
import { useCallback, useMemo, useState } from "react";
import { v4 as uuid } from "uuid";
import { useSave } from "../../../forms/use-save";
import { useTranslation } from "../../../i18n";

interface Unsaved {
    /** Of the batch that it becomes, so that it is known as saved even if the app is killed before it is forgotten. */
    id: Id;
    month: IsoMonth;
    /** As typed, by the loan's origin id. */
    amounts: Partial<Record<Id, string>>;
    account: AccountId;
    /** Only if she chose one. */
    date?: IsoDate;
}

const blankOf = (month: IsoMonth): Unsaved => ({ id: uuid(), month, amounts: {}, account: CASH });

/** This month's collection as far as she has filled it in. It is kept on the phone until it is saved. */
export function useCollection(onSaved: () => void) {
    const { t } = useTranslation();
    const today = useToday();
    const month = monthOf(today);
    const due = useBooks((books) => loansToCollect(books, today));
    const [kept, keep, forget] = useRemembered<Unsaved | null>("collection", null);
    const { save, isSaving, refusal, error, clearError, dialog } = useSave();
    const [hasTried, setTried] = useState(false);
    const [sent, setSent] = useState<Unsaved | null>();

    const savedId = useBooks((books) => kept && books.entriesOfBatch(kept.id).length > 0 && kept.id, [kept?.id]);
    // Neither last month's ticks nor those already saved may pass for new ones.
    const current = useCallback(
        (unsaved: Unsaved | null) => (unsaved?.month === month && unsaved.id !== savedId ? unsaved : blankOf(month)),
        [month, savedId]
    );
    const { id, amounts, account, date = today } = useMemo(() => current(kept), [current, kept]);
    const { rows, total, problems } = useMemo(() => readCollection(due, amounts), [due, amounts]);
    const update = useCallback(
        (changeOf: (unsaved: Unsaved) => Partial<Unsaved>) =>
            keep((previous) => {
                const unsaved = current(previous);
                return { ...unsaved, ...changeOf(unsaved) };
            }),
        [keep, current]
    );
    const setAmount = useCallback(
        (loanId: Id, text: string) => update((unsaved) => ({ amounts: { ...unsaved.amounts, [loanId]: text } })),
        [update]
    );

    /** An amount that she has typed is kept. */
    function tickAll(): void {
        const ticks = due.map(({ loan, standing }) => [
            originOf(loan),
            amounts[originOf(loan)]?.trim() || amountAsTyped(standing.dueThisMonth),
        ]);
        update(() => ({ amounts: Object.fromEntries(ticks) }));
    }

    async function submit(): Promise<void> {
        setTried(true);
        setSent(kept);
        if (rows.length === 0 || problems.size > 0) return clearError();
        const body = { id, date, ...modeOfAccount(account), rows };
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
    const name = useBooks((books) => faulty && nameBehind(books, faulty), [faulty]);
    const nothingTicked = hasTried && !isSaving && rows.length === 0 ? t("loans.collection.nothingTicked") : undefined;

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
        /** What stops it being saved. It names the first row at fault, which may be out of view. */
        fault: name === undefined ? (refused ?? nothingTicked) : t("loans.collection.check", { name }),
        setDetails: (details: Partial<Pick<Unsaved, "date" | "account">>) => update(() => details),
        submit: () => void submit(),
    };
}
