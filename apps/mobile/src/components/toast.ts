import Toast from "react-native-toast-message";
import type { Action } from "./action";

export function showToast(text: string): void {
    Toast.show({ type: "message", text1: text, visibilityTime: 3000, props: {} });
}

export function showErrorToast(text: string, action?: Action): void {
    Toast.show({
        type: "message",
        text1: text,
        visibilityTime: action ? 12_000 : 6000,
        props: { isError: true, action },
    });
}

export function hideToast(): void {
    Toast.hide();
}

let clearance = 0;
const listeners = new Set<() => void>();

/** The screen in view says how much of its bottom edge holds Save or the "+" button. */
export function keepToastsAbove(height: number): void {
    clearance = height;
    for (const listener of listeners) listener();
}

export const toastClearance = {
    read: () => clearance,
    subscribe: (listener: () => void) => {
        listeners.add(listener);
        return () => void listeners.delete(listener);
    },
};
