import type { Store } from "@reduxjs/toolkit";
import { type ReactNode, useMemo } from "react";
import { Provider, useStore } from "react-redux";

/** A screen's `navigation` fits. */
export interface Focus {
    isFocused(): boolean;
    addListener(event: "focus", listener: () => void): () => void;
}

const UNSEEN_DELAY_MS = 400;

function withPatience(store: Store, focus: Focus): Store {
    function subscribe(listener: () => void) {
        let timer: ReturnType<typeof setTimeout> | undefined;
        const notify = () => {
            clearTimeout(timer);
            timer = undefined;
            listener();
        };
        const leaveFocus = focus.addListener("focus", notify);
        const leaveStore = store.subscribe(() => {
            if (focus.isFocused()) notify();
            else timer ??= setTimeout(notify, UNSEEN_DELAY_MS);
        });
        return () => {
            clearTimeout(timer);
            leaveFocus();
            leaveStore();
        };
    }
    return { ...store, subscribe };
}

/** Goes around a screen or a row. Out of view, it hears of a change a moment later, so what is in view redraws first. */
export function PatientStore({ focus, children }: { focus: Focus; children: ReactNode }) {
    const store = useStore();
    const patientStore = useMemo(() => withPatience(store, focus), [store, focus]);
    return <Provider store={patientStore}>{children}</Provider>;
}
