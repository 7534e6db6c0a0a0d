import {
    CASH,
    type CollectionMark,
    type CollectionMarks,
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
import { useCallback, useEffect, useMemo, useState } from "react";
import { v4 as uuid } from "uuid";
import { useSave } from "../../../forms/use-save";
import { useTranslation } from "../../../i18n";

interface CollectionDetails {
    account: AccountId;
    /** Only if she chose one, here or on the Savings sheet. */
    date?: IsoDate;
}

interface Unsaved extends CollectionDetails {
    /** Of the batch that it becomes, so that it is known as saved even if the app is killed before it is forgotten. */
    id: Id;
    /** In which she filled it in, whatever its date. */
    month: IsoMonth;
    /** By the loan's origin id. */
    amounts: CollectionMarks;
}

const blankOf = (month: IsoMonth): Unsaved => ({ id: uuid(), month, amounts: {}, account: CASH });

const isMarked = (mark: CollectionMark | undefined) => mark === true || Boolean(mark?.trim());

/** A date that was left with nothing marked must not back-date a later collection. */
function detailsOf({ amounts, date, account }: Unsaved): CollectionDetails {
    return Object.values(amounts).some(isMarked) ? { date, account } : { account: CASH };
}

/** The collection as far as she has filled it in. It is kept on the phone until it is saved. */
export function useCollection(carried: CollectionDetails | undefined, onSaved: () => void) {
    const { t } = useTranslation();
    const today = useToday();
    const month = monthOf(today);
    const [kept, keep, forget] = useRemembered<Unsaved | null>("collection", null);
    const { save, judgeAhead, isSaving, refusal, error, clearError, dialog } = useSave();
    const [hasTried, setTried] = useState(false);
    const [sent, setSent] = useState<Unsaved | null>();

    const savedId = useBooks((books) => kept && books.entriesOfBatch(kept.id).length > 0 && kept.id, [kept?.id]);
    // Neither last month's ticks nor those already saved may pass for new ones.
    const current = useCallback(
        (unsaved: Unsaved | null) => (unsaved?.month === month && unsaved.id !== savedId ? unsaved : blankOf(month)),
        [month, savedId]
    );
    const { id, amounts } = useMemo(() => current(kept), [current, kept]);
    const [details, setDetails] = useState(() => carried ?? detailsOf(current(kept)));
    const { account, date = today } = details;
    const due = useBooks((books) => loansToCollect(books, date), [date]);
    const { rows, total, problems } = useMemo(() => readCollection(due, amounts), [due, amounts]);
    const update = useCallback(
        (changeOf: (unsaved: Unsaved) => Partial<Unsaved>) =>
            keep((previous) => {
                const unsaved = current(previous);
                return { ...unsaved, date: details.date, account: details.account, ...changeOf(unsaved) };
            }),
        [keep, current, details]
    );
    const setMark = useCallback(
        (loanId: Id, mark: CollectionMark) =>
            update((unsaved) => ({ amounts: { ...unsaved.amounts, [loanId]: mark } })),
        [update]
    );

    /** An amount that she has typed is kept. */
    function tickAll(): void {
        const unmarked = due.map(({ loan }) => originOf(loan)).filter((loanId) => !isMarked(amounts[loanId]));
        update(() => ({ amounts: { ...amounts, ...Object.fromEntries(unmarked.map((loanId) => [loanId, true])) } }));
    }

    function changeDetails(change: Partial<CollectionDetails>): void {
        setDetails({ ...details, ...change });
        update(() => change);
    }

    const body = { id, date, ...modeOfAccount(account), rows };
    const isReady = rows.length > 0 && problems.size === 0;
    const draft = isReady ? ({ name: "collectRepayments", params: {}, body } as const) : undefined;
    useEffect(() => judgeAhead(() => draft));

    async function submit(): Promise<void> {
        setTried(true);
        setSent(kept);
        if (!draft) return clearError();
        const savedText = t("loans.collection.saved", { amount: formatRupees(total) });
        if (!(await save(draft, { savedText }))) return;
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
        setMark,
        changeDetails,
        tickAll,
        errorOf,
        paidCount: rows.length,
        /** What stops it being saved. It names the first row at fault, which may be out of view. */
        fault: name === undefined ? (refused ?? nothingTicked) : t("loans.collection.check", { name }),
        submit: () => void submit(),
    };
}
