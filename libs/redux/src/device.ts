import type { Ports } from "./ports";
import type { ReduxStore } from "./state/store";
import type { Turns } from "./storage/turns";

/** What outlives a user's session. */
export interface Device {
    ports: Ports;
    store: ReduxStore;
    /** Shared by successive sessions, so that a write begun before signing out ends before the next one reads. */
    turns: { settings: Turns; queue: Turns; books: Turns };
    inForeground: boolean;
}
