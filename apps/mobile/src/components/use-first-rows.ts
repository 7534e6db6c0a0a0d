import { useDeferredValue } from "react";

/** For long runs of rows that cannot be a List: those in view at first, and all just after the first frame. */
export function useFirstRows<Row>(rows: readonly Row[], inView: number): readonly Row[] {
    return useDeferredValue(true, rows.length <= inView) ? rows : rows.slice(0, inView);
}
