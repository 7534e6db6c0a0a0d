import { useDeferredValue } from "react";
import { rowsFilling } from "./rows-filling";

/** For long runs of rows that cannot be a List: those in view at first, and all just after the first frame. */
export function useFirstRows<Row>(rows: readonly Row[], inView: number): readonly Row[] {
    const first = rowsFilling(inView);
    return useDeferredValue(true, rows.length <= first) ? rows : rows.slice(0, first);
}
