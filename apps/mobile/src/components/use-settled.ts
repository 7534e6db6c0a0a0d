import { useEffect, useState } from "react";

export const DOUBLE_TAP_MS = 300;

/**
 * False for a moment after something comes into view. The second half of a double tap on "+" would otherwise land on
 * the Save that took its place, and record the form's defaults.
 */
export function useSettled(isShown: boolean): boolean {
    const [isSettled, setSettled] = useState(false);
    useEffect(() => {
        if (!isShown) return undefined;
        const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
        return () => {
            clearTimeout(timer);
            setSettled(false);
        };
    }, [isShown]);
    return isSettled;
}
