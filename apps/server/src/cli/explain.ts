import { OperatorError } from "../config/operator-error";
import { DatabaseUnavailable, StoreTooNew } from "../database/errors";

/** Words for a failure that the operator can put right. Undefined for a fault of ours, where a stack helps more. */
export function explain(error: unknown): string | undefined {
    if (error instanceof OperatorError || error instanceof StoreTooNew || error instanceof DatabaseUnavailable) {
        return error.message;
    }
    // The system's and the databases' errors carry a code. Node's ERR_ codes mean a misused API.
    if (!(error instanceof Error && "code" in error) || String(error.code).startsWith("ERR_")) return undefined;
    if (!/^SQLITE_(CORRUPT|NOTADB)/.test(String(error.code))) return error.message;
    return `The store is damaged (${error.message}). Move shg.sqlite* out of the data folder, then restore a backup.`;
}
