import { startTransition } from "react";
import Toast from "react-native-toast-message";
import type { Action } from "./action";
import { watchedValue } from "./watched-value";

let isGoodNews = false;

export function showToast(text: string): void {
    isGoodNews = true;
    // Drawn just after the change that it announces, which it would otherwise hold up.
    startTransition(() => Toast.show({ type: "message", text1: text, visibilityTime: 3000, props: {} }));
}

export function showErrorToast(text: string, action?: Action): void {
    isGoodNews = false;
    Toast.show({
        type: "message",
        text1: text,
        visibilityTime: action ? 12_000 : 6000,
        props: { isError: true, action },
    });
}

/** An earlier "Saved" must not stand beside a refusal or over a field. An error stays for its time. */
export function hideGoodNews(): void {
    if (isGoodNews) Toast.hide();
    isGoodNews = false;
}

export function hideToast(): void {
    Toast.hide();
}

/** How much of the bottom edge of the screen in view holds Save or the "+" button. */
export const toastClearance = watchedValue(0);
