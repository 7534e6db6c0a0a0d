import { StatusBar } from "expo-status-bar";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "../components/ToastHost";
import { i18n } from "../i18n";
import { darkTheme, lightTheme } from "../theme";
import { ErrorBoundary } from "./ErrorBoundary";
import { OtherTab } from "./OtherTab";
import { Running } from "./Running";
import { useStartUp } from "./start-up";

export function App() {
    const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
    const startUp = useStartUp();
    if (startUp === "starting") return null;
    return (
        <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <PaperProvider theme={theme}>
                    <StatusBar />
                    <View style={[styles.page, { backgroundColor: theme.colors.background }]}>
                        <ErrorBoundary>
                            {startUp === "otherTab" ? <OtherTab /> : <Running app={startUp} />}
                        </ErrorBoundary>
                        <ToastHost />
                    </View>
                </PaperProvider>
            </SafeAreaProvider>
        </I18nextProvider>
    );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
