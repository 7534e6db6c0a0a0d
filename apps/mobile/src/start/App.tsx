import { StatusBar } from "expo-status-bar";
import { StyleSheet, useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Box } from "../components/primitives/Box";
import { TapShield } from "../components/TapShield";
import { ToastHost } from "../components/ToastHost";
import { TranslationProvider } from "../i18n";
import { darkTheme, lightTheme } from "../theme";
import { Crashed } from "./Crashed";
import { ErrorBoundary } from "./ErrorBoundary";
import { OtherTab } from "./OtherTab";
import { Running } from "./Running";
import { useStartUp } from "./start-up";

export function App() {
    const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
    const [startUp, retry] = useStartUp();
    if (startUp === "starting") return null;
    return (
        <TranslationProvider>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeProvider theme={theme}>
                    <StatusBar />
                    <Box style={[styles.page, { backgroundColor: theme.colors.background }]}>
                        <ErrorBoundary>
                            {startUp === "otherTab" && <OtherTab />}
                            {startUp === "failed" && <Crashed onRetry={retry} />}
                            {typeof startUp === "object" && <Running app={startUp} />}
                        </ErrorBoundary>
                        <ToastHost />
                        <TapShield />
                    </Box>
                </ThemeProvider>
            </SafeAreaProvider>
        </TranslationProvider>
    );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
