import type { OutboxItem } from "@shg/redux";
import type { ErrorBody } from "@shg/types";

/** An item that the server refused. */
export interface Failure {
    item: OutboxItem;
    error: ErrorBody;
    /** Only the open group's books are at hand. */
    isOpenGroup: boolean;
}
