import { type Dispatch, type SetStateAction, useCallback, useMemo, useRef } from "react";
import { useAppSelector, useAppStore } from "./StoreProvider";

function isUpdater<Value>(next: SetStateAction<Value>): next is (previous: Value) => Value {
    return typeof next === "function";
}

/**
 * Like `useState`, but kept for this user and group across restarts. The value must survive JSON. The third result
 * forgets it, as when a half-filled sheet has been saved.
 */
export function useRemembered<Value>(
    key: string,
    initial: Value
): [Value, Dispatch<SetStateAction<Value>>, () => void] {
    const app = useAppStore();
    const json = useAppSelector((state) => state.remembered[key]);
    const stored = useMemo<{ value: Value } | undefined>(
        () => (json === undefined ? undefined : { value: JSON.parse(json) }),
        [json]
    );
    const firstInitial = useRef({ key, initial });
    if (firstInitial.current.key !== key) firstInitial.current = { key, initial };

    const set = useCallback(
        (next: SetStateAction<Value>) => {
            const current = app.store.getState().remembered[key];
            const previous: Value = current === undefined ? firstInitial.current.initial : JSON.parse(current);
            app.remember(key, isUpdater(next) ? next(previous) : next);
        },
        [app, key]
    );
    const forget = useCallback(() => app.remember(key, undefined), [app, key]);

    return [stored ? stored.value : firstInitial.current.initial, set, forget];
}
