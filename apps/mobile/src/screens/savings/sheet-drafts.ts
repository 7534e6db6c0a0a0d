import { type Books, CASH, type RowDraft, type RowDrafts } from "@shg/core";
import { type AppState, type AppStore, isSameJson, useAppSelector, useAppStore, useBooksWith } from "@shg/redux";
import type { AccountId, Id, IsoDate, IsoMonth } from "@shg/types";
import { type DependencyList, useMemo } from "react";
import { v4 as uuid } from "uuid";

/** A month's half-filled sheet, kept across restarts. */
interface SheetDraft {
    /** Becomes the id of the saved batch. */
    id: Id;
    /** The day of the first mark, unless she picks another. */
    date: IsoDate;
    account: AccountId;
    rows: RowDrafts;
}

type Drafts = Partial<Record<IsoMonth, SheetDraft>>;

const KEY = "savingsSheets";
let lastParsed: { json: string; drafts: Drafts } = { json: "{}", drafts: {} };

function storedDrafts(state: AppState): Drafts {
    const json = state.remembered[KEY] ?? "{}";
    if (json !== lastParsed.json) lastParsed = { json, drafts: JSON.parse(json) };
    return lastParsed.drafts;
}

const hasMarks = (draft: SheetDraft): boolean => Object.keys(draft.rows).length > 0;

function draftOf(app: AppStore, state: AppState, month: IsoMonth): SheetDraft {
    const draft = storedDrafts(state)[month];
    if (!draft) return { id: "", date: state.session.today, account: CASH, rows: {} };
    // A phone that died between saving a sheet and forgetting it must not offer the same money again.
    return app.books()?.entriesOfBatch(draft.id).length ? { ...draft, id: "", rows: {} } : draft;
}

/** Something worked out from the books and one part of a month's draft. It is redrawn only when the result differs. */
export function useSheetDraft<Part, Value>(
    month: IsoMonth,
    partOf: (draft: SheetDraft) => Part,
    read: (part: Part, books: Books, today: IsoDate) => Value,
    deps: DependencyList = []
): Value {
    const app = useAppStore();
    return useBooksWith(
        (state) => JSON.stringify(partOf(draftOf(app, state, month))),
        (books, today, json) => read(JSON.parse(json), books, today),
        [month, ...deps],
        isSameJson
    );
}

export function useOtherUnsavedMonth(month: IsoMonth): IsoMonth | undefined {
    const app = useAppStore();
    return useAppSelector((state) =>
        Object.keys(storedDrafts(state)).find((other) => other !== month && hasMarks(draftOf(app, state, other)))
    );
}

function isBlank(row: RowDraft | undefined): boolean {
    return !row?.saving && !Object.values(row?.penalties ?? {}).some(Boolean);
}

function editorOf(app: AppStore, month: IsoMonth) {
    const current = () => draftOf(app, app.store.getState(), month);
    const store = (draft?: SheetDraft) => app.remember(KEY, { ...storedDrafts(app.store.getState()), [month]: draft });
    const change = (fields: Partial<SheetDraft>) => store({ ...current(), id: current().id || uuid(), ...fields });

    /** The date and account stay, for the rest of that meeting. */
    function startOver(): void {
        // An untouched sheet keeps no date, or tomorrow it would show today's.
        store(chosenDetails() && { ...current(), id: uuid(), rows: {} });
    }

    function markRows(memberIds: readonly Id[], mark: (row: RowDraft) => RowDraft): void {
        const draft = current();
        const marked = memberIds.map((id) => [id, mark(draft.rows[id] ?? {})] as const);
        const rows = [...Object.entries(draft.rows).filter(([id]) => !memberIds.includes(id)), ...marked];
        const kept = rows.filter(([, row]) => !isBlank(row));
        if (kept.length === 0) startOver();
        else change({ rows: Object.fromEntries(kept) });
    }

    /** A date left from an earlier visit must not back-date what she enters now. */
    function forgetIfUnmarked(): void {
        if (storedDrafts(app.store.getState())[month] && !hasMarks(current())) store(undefined);
    }

    /** Undefined while they are the usual ones. */
    function chosenDetails(): Pick<SheetDraft, "date" | "account"> | undefined {
        const { date, account } = current();
        return date === app.store.getState().session.today && account === CASH ? undefined : { date, account };
    }

    return { change, markRows, startOver, chosenDetails, forgetIfUnmarked, forget: () => store(undefined) };
}

export function useSheetEditor(month: IsoMonth) {
    const app = useAppStore();
    return useMemo(() => editorOf(app, month), [app, month]);
}
