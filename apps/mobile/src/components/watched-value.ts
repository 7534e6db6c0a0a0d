/** A value outside React, for `useSyncExternalStore`. */
export function watchedValue<Value>(value: Value) {
    const listeners = new Set<() => void>();
    return {
        read: () => value,
        set(next: Value): void {
            value = next;
            for (const listener of listeners) listener();
        },
        subscribe: (listener: () => void) => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}
