import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { userLeft } from "./session-slice";

/** Each value as JSON, so that an equal value is the same value and nothing that a screen holds gets frozen. */
export type RememberedState = Record<string, string>;

const initialState: RememberedState = {};

export const rememberedSlice = createSlice({
    name: "remembered",
    initialState,
    reducers: {
        rememberedLoaded: (_, { payload }: PayloadAction<RememberedState>) => payload,
        valueRemembered: (state, { payload }: PayloadAction<{ key: string; json: string | undefined }>) => {
            if (payload.json === undefined) delete state[payload.key];
            else state[payload.key] = payload.json;
        },
    },
    extraReducers: (builder) => builder.addCase(userLeft, () => initialState),
});

export const { rememberedLoaded, valueRemembered } = rememberedSlice.actions;
