import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { BookRecord } from "@shg/types";
import { userLeft } from "./session-slice";

/** The server was restored from an older backup, which lacks `records`, or the whole group if it is `gone`. */
export interface Stranded {
    gone: boolean;
    records: BookRecord[];
}

export interface SyncState {
    /** The last request got no answer from the server. */
    offline: boolean;
    /** When the open group was last in step with the server, to the minute, in epoch milliseconds. */
    lastSyncedAt: number | null;
    /** The stored queue cannot be read just now. It is left untouched, and nothing new can be saved. */
    queueUnreadable: boolean;
    /** Both copies of the stored queue were damaged, and their bytes were set aside. */
    queueDamaged: boolean;
    /** The newest books could not be stored. Nothing is lost: they are on the server. */
    booksUnstored: boolean;
    stranded: Stranded | null;
}

const initialState: SyncState = {
    offline: false,
    lastSyncedAt: null,
    queueUnreadable: false,
    queueDamaged: false,
    booksUnstored: false,
    stranded: null,
};

export const syncSlice = createSlice({
    name: "sync",
    initialState,
    reducers: {
        syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) => {
            Object.assign(state, payload);
        },
    },
    extraReducers: (builder) => builder.addCase(userLeft, () => initialState),
});

export const { syncChanged } = syncSlice.actions;
