import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { groupsSlice } from "./groups-slice";
import { outboxSlice } from "./outbox-slice";
import { rememberedSlice } from "./remembered-slice";
import { sessionSlice } from "./session-slice";
import { syncSlice } from "./sync-slice";

const reducer = combineSlices(sessionSlice, groupsSlice, outboxSlice, syncSlice, rememberedSlice);

export function createReduxStore() {
    // The development checks would walk every queued record on every action.
    return configureStore({
        reducer,
        middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
        devTools: false,
    });
}

export type ReduxStore = ReturnType<typeof createReduxStore>;
export type AppState = ReturnType<typeof reducer>;
