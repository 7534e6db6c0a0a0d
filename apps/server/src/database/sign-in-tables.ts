import type { Id } from "@shg/types";

/** Every `expires_at` is in milliseconds since the epoch. */
export interface SignInTables {
    /** The newest code sent to each phone. */
    sign_in_codes: { phone: string; salt: string; code_hash: string; tries: number; expires_at: number };
    /** Kept here and not in memory, so that the limits hold across processes and restarts. */
    sign_in_counters: { key: string; uses: number; expires_at: number };
    sessions: { token_hash: string; uid: Id; expires_at: number };
}
