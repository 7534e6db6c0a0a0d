import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Id, Role } from "@shg/types";
import { userLeft } from "./session-slice";

export interface GroupListing {
    id: Id;
    name: string;
    village: string;
    role: Role;
    /** Created on this phone and not yet on the server. */
    pending: boolean;
}

/**
 * The books' hooks may be used only while it is "ready". "opening" reads the stored copy; "downloading" fetches the
 * first one, and waits for signal if there is none.
 */
export type OpenStatus = "none" | "opening" | "downloading" | "ready";

export interface GroupsState {
    list: GroupListing[];
    /** Whether the server has given the list since the app started. Until then `list` is the remembered one. */
    listStatus: "loading" | "ready" | "unreachable";
    openId: Id | null;
    openStatus: OpenStatus;
    /** Of the first download, from 0 to 1. */
    progress: number;
    /** Rises whenever the open books change. The books themselves are mutable, and kept outside the state. */
    booksVersion: number;
    /** The name of a group that was cleared from this phone because she is no longer in it. */
    lostAccessTo: string | null;
}

const initialState: GroupsState = {
    list: [],
    listStatus: "loading",
    openId: null,
    openStatus: "none",
    progress: 0,
    booksVersion: 0,
    lostAccessTo: null,
};

export const groupsSlice = createSlice({
    name: "groups",
    initialState,
    reducers: {
        groupsChanged: (state, { payload }: PayloadAction<Partial<GroupsState>>) => {
            Object.assign(state, payload);
        },
    },
    extraReducers: (builder) => builder.addCase(userLeft, () => initialState),
});

export const { groupsChanged } = groupsSlice.actions;
