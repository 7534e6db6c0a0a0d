import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { BookRecord, Command, ErrorBody, Id } from "@shg/types";
import { userLeft } from "./session-slice";

/** A saved command that the server has not accepted yet. */
export interface OutboxItem {
    id: Id;
    command: Command;
    /** "waiting" is held back behind a failed item that it depends on. */
    state: "pending" | "waiting" | "failed";
    /** False if it has failed, or if the books as they now stand refuse it. */
    inTotals: boolean;
    /** Why it is outside the totals. */
    error?: ErrorBody;
    /** What it adds and changes, or would have. Empty where that cannot be told. */
    records: BookRecord[];
    /** The member, lender or activity that it is about, as named when it was saved. May be empty. */
    subject: string;
    groupName: string;
    queuedAt: string;
}

const initialState: { items: OutboxItem[] } = { items: [] };

export const outboxSlice = createSlice({
    name: "outbox",
    initialState,
    reducers: {
        // Frozen here, or Immer would go through every record of every item to do it.
        outboxChanged: (_, { payload }: PayloadAction<OutboxItem[]>) => Object.freeze({ items: payload }),
    },
    extraReducers: (builder) => builder.addCase(userLeft, () => initialState),
});

export const { outboxChanged } = outboxSlice.actions;
