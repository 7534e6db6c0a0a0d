import { CASH, type RowDraft, type RowDrafts } from "@shg/core";
import { type AppState, type AppStore, useAppSelector, useAppStore } from "@shg/redux";
import type { AccountId, Id, IsoDate, IsoMonth } from "@shg/types";
import { useMemo } from "react";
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
    const { today } = state.session;
    const draft = storedDrafts(state)[month];
    // A phone that died between saving a sheet and forgetting it must not offer the same money again.
    const isLive = draft && !app.books()?.entriesOfBatch(draft.id).length;
    return isLive ? draft : { id: "", date: today, account: CASH, rows: {} };
}

/** One part of a month's draft. The component is drawn again only when that part changes. */
export function useSheetDraft<Part extends object>(month: IsoMonth, partOf: (draft: SheetDraft) => Part): Part {
    const app = useAppStore();
    const json = useAppSelector((state) => JSON.stringify(partOf(draftOf(app, state, month))));
    return useMemo<Part>(() => JSON.parse(json), [json]);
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

    function markRows(memberIds: readonly Id[], mark: (row: RowDraft) => RowDraft): void {
        const draft = current();
        const marked = memberIds.map((id) => [id, mark(draft.rows[id] ?? {})] as const);
        const rows = [...Object.entries(draft.rows).filter(([id]) => !memberIds.includes(id)), ...marked];
        const kept = rows.filter(([, row]) => !isBlank(row));
        const isAsNew =
            kept.length === 0 && draft.account === CASH && draft.date === app.store.getState().session.today;
        // An untouched sheet keeps no date, or next week's would open with today's.
        if (isAsNew) store(undefined);
        else change({ rows: Object.fromEntries(kept) });
    }

    return { change, markRows, forget: () => store(undefined) };
}

export function useSheetEditor(month: IsoMonth) {
    const app = useAppStore();
    return useMemo(() => editorOf(app, month), [app, month]);
}
