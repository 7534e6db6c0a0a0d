import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { IsoDate, Language, User } from "@shg/types";

export interface SessionState {
    /** "starting" lasts until the stored session, queue and open group have been read. */
    phase: "starting" | "signedOut" | "signedIn";
    user: User | null;
    language: Language;
    /** Empty if none is known yet. */
    serverAddress: string;
    /** The server no longer takes her token. The books stay usable, and sending waits until she verifies a code. */
    expired: boolean;
    /** The server no longer speaks this build's API. The queue is kept. */
    updateRequired: boolean;
    today: IsoDate;
}

const initialState: SessionState = {
    phase: "starting",
    user: null,
    language: "en",
    serverAddress: "",
    expired: false,
    updateRequired: false,
    today: "",
};

export const sessionSlice = createSlice({
    name: "session",
    initialState,
    reducers: {
        sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => {
            Object.assign(state, payload);
        },
        userLeft: (state) => {
            state.phase = "signedOut";
            state.user = null;
            state.expired = false;
        },
    },
});

export const { sessionChanged, userLeft } = sessionSlice.actions;
