import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While active, the system's Back calls `onBack` instead of leaving the screen. The newest handler wins. */
export function useBackButton(isActive: boolean, onBack: () => void): void {
    const handle = useEffectEvent(onBack);
    useEffect(() => {
        if (!isActive) return undefined;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            handle();
            return true;
        });
        return () => subscription.remove();
    }, [isActive]);
}

/** Tells the browser how many screens Back can close. On a phone the navigator does this itself. */
export function reportOpenScreens(_count: number, _closeTop: () => void): void {}
