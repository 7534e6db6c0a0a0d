import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader say it. On a phone, unlike in a browser, `role="alert"` does not. */
export function useAnnouncement(text: string | undefined): void {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
}
