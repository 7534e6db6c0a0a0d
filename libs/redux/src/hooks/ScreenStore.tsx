import { type ReactNode, useMemo } from "react";
import { Provider } from "react-redux";
import type { ReduxStore } from "../state/store";
import { useAppStore } from "./StoreProvider";

/** A screen's `navigation` fits. */
export interface Focus {
    isFocused(): boolean;
    addListener(event: "focus", listener: () => void): () => void;
}

const COVERED_DELAY_MS = 400;

function withPatience(store: ReduxStore, focus: Focus): ReduxStore {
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
            else timer ??= setTimeout(notify, COVERED_DELAY_MS);
        });
        return () => {
            clearTimeout(timer);
            leaveFocus();
            leaveStore();
        };
    }
    return { ...store, subscribe };
}

/** Goes around each screen. One that is covered hears of a change a moment later, so the one in view redraws first. */
export function ScreenStore({ focus, children }: { focus: Focus; children: ReactNode }) {
    const { store } = useAppStore();
    const patientStore = useMemo(() => withPatience(store, focus), [store, focus]);
    return <Provider store={patientStore}>{children}</Provider>;
}
