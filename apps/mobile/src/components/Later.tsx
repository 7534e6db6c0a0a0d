import { type ReactNode, useDeferredValue } from "react";

/** For what lies below the fold: it is drawn just after the screen's first frame, so that the screen opens sooner. */
export function Later({ children }: { children: ReactNode }) {
    return useDeferredValue(true, false) ? children : null;
}
