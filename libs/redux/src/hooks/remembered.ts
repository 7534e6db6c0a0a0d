import { type Dispatch, type SetStateAction, useCallback, useMemo } from "react";
import { useAppSelector, useAppStore } from "./StoreProvider";

function isUpdater<Value>(next: SetStateAction<Value>): next is (previous: Value) => Value {
    return typeof next === "function";
}

/** Passes undefined through, as `JSON.stringify` does. */
const fromJson = (json: string | undefined) => json && JSON.parse(json);

/**
 * Like `useState`, but kept for this user and group across restarts. The value must survive JSON. The third result
 * forgets it, as when a half-filled sheet has been saved.
 */
export function useRemembered<Value>(
    key: string,
    initial: Value
): [Value, Dispatch<SetStateAction<Value>>, () => void] {
    const app = useAppStore();
    const initialJson = JSON.stringify(initial);
    const json = useAppSelector((state) => state.remembered[key]) ?? initialJson;
    const value = useMemo<Value>(() => fromJson(json), [json]);

    const set = useCallback(
        (next: SetStateAction<Value>) => {
            const previous = () => fromJson(app.store.getState().remembered[key] ?? initialJson);
            app.remember(key, isUpdater(next) ? next(previous()) : next);
        },
        [app, key, initialJson]
    );
    const forget = useCallback(() => app.remember(key, undefined), [app, key]);

    return [value, set, forget];
}
