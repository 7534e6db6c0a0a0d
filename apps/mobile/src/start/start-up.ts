import regular from "@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf";
import bold from "@expo-google-fonts/mukta/600SemiBold/Mukta_600SemiBold.ttf";
import icons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";
import { type AppStore, createAppStore, succeeds } from "@shg/redux";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { showLanguage } from "../i18n";
import { devicePorts } from "../platform/ports";
import { becomeOnlyTab } from "../platform/tab-lock";
import { fontFamily } from "../theme";

type StartUp = "starting" | "otherTab" | "failed" | AppStore;

void SplashScreen.preventAutoHideAsync();

async function start(report: (state: StartUp) => void): Promise<AppStore> {
    const ports = devicePorts();
    // If a font or language cannot be loaded, the app still opens, in the system's font or in English.
    const fonts = loadAsync({
        [fontFamily.regular]: regular,
        [fontFamily.bold]: bold,
        [fontFamily.icons]: icons,
    }).catch(() => undefined);
    // Most likely hers too, and it loads while the books are read.
    const deviceWords = showLanguage(ports.deviceLanguage).catch(() => undefined);

    let isOnlyTab = false;
    // The store is made only after this, since making it starts reading and sending the queue.
    await becomeOnlyTab(() => void Promise.all([fonts, deviceWords]).then(() => isOnlyTab || report("otherTab")));
    isOnlyTab = true;

    const app = createAppStore(ports);
    const hasStarted = await succeeds(() => app.started);
    if (!hasStarted) app.stop();
    await Promise.allSettled([fonts, showLanguage(app.store.getState().session.language)]);
    report(hasStarted ? app : "failed");
    SplashScreen.hide();
    return app;
}

export function useStartUp(): [StartUp, retry: () => void] {
    const [{ state, tries }, setProgress] = useState<{ state: StartUp; tries: number }>({
        state: "starting",
        tries: 1,
    });
    useEffect(() => {
        const starting = start((reached) => setProgress({ state: reached, tries }));
        return () => void starting.then((app) => app.stop());
    }, [tries]);
    return [state, () => setProgress({ state: "starting", tries: tries + 1 })];
}
