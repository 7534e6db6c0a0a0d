import { useAppStore, useSession } from "@shg/redux";
import { useEffect } from "react";
import { AppState } from "react-native";
import { showErrorToast } from "../components/toast";
import { i18n, showLanguage } from "../i18n";
import { navigationRef } from "../navigation/Navigation";
import { watchConnectivity } from "../platform/connectivity";
import { keepStorage, stayUpToDate } from "../platform/installation";

/** Screens that hold nothing typed. Sign-in is not one: she leaves the app to read her SMS. */
const restingScreens = new Set<string | undefined>(["GroupHome", "GroupPicker"]);

/** Keeps the store in step with the device, and the words in step with the store. */
export function useDeviceEvents(): void {
    const app = useAppStore();
    const { phase, language, serverAddress } = useSession();

    useEffect(() => {
        showLanguage(language).catch(() => showErrorToast(i18n.t("errors.code.unreachable")));
    }, [language]);

    useEffect(() => watchConnectivity(serverAddress, (isOnline) => isOnline && app.cameOnline()), [app, serverAddress]);

    useEffect(() => {
        const subscription = AppState.addEventListener("change", (state) => app.setForeground(state === "active"));
        return () => subscription.remove();
    }, [app]);

    useEffect(() => {
        if (phase === "signedIn") keepStorage();
    }, [phase]);

    useEffect(
        () => stayUpToDate(() => navigationRef.isReady() && restingScreens.has(navigationRef.getCurrentRoute()?.name)),
        []
    );
}
