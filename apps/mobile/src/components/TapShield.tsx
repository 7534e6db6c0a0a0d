import { useLayoutEffect, useRef, useSyncExternalStore } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { DOUBLE_TAP_MS } from "./use-settled";
import { watchedValue } from "./watched-value";

/** How far the second half of a double tap may stray from the first. */
const REACH = 32;
/** A tap longer ago than this is not what closed it. */
const RECENT_MS = 1000;

interface Tap {
    x: number;
    y: number;
    at: number;
}

const shielded = watchedValue<Tap | undefined>(undefined);

function shield(tap: Tap): void {
    shielded.set(tap);
    setTimeout(() => shielded.read() === tap && shielded.set(undefined), DOUBLE_TAP_MS);
}

/**
 * Props for a View that a tap inside it can close, as Save closes a form. The second half of a double tap would
 * otherwise land on whatever lay beneath.
 */
export function useShieldOnClosing(isShown = true) {
    const lastTap = useRef<Tap>(undefined);
    useLayoutEffect(() => {
        if (!isShown) return undefined;
        return () => {
            const tap = lastTap.current;
            if (tap && Date.now() - tap.at < RECENT_MS) shield(tap);
        };
    }, [isShown]);
    return {
        onStartShouldSetResponderCapture({ nativeEvent }: GestureResponderEvent): boolean {
            lastTap.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: Date.now() };
            return false;
        },
    };
}

/** Lies over the whole app, and takes that second tap. */
export function TapShield() {
    const tap = useSyncExternalStore(shielded.subscribe, shielded.read);
    if (!tap) return null;
    return (
        <View style={[StyleSheet.absoluteFill, styles.clip]}>
            <View collapsable={false} style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    clip: { overflow: "hidden", pointerEvents: "box-none" },
    shield: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
});
