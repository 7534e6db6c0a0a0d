import { useAppStore, useOpenGroup } from "@shg/redux";
import { StyleSheet } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { Loading } from "../../components/Loading";
import { Box } from "../../components/primitives/Box";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { radius, space, useAppTheme } from "../../theme";
import { ExpiredNotice } from "./ExpiredNotice";

/** Stands in for a group's screens until its books are on the phone. */
export function Opening() {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const app = useAppStore();
    const { status, progress, offline } = useOpenGroup();
    const percent = Math.round(progress * 100);
    return (
        <Screen title={t("common.loading")} onBack={() => void app.closeGroup()}>
            <ExpiredNotice />
            {status === "downloading" ? (
                <EmptyState
                    icon={offline ? "cloud-off-outline" : "cloud-download-outline"}
                    title={t("auth.download.title")}
                    hint={t(offline ? "auth.download.waiting" : "auth.download.hint")}
                    action={
                        offline
                            ? { icon: "refresh", label: t("common.retry"), onPress: () => void app.refresh() }
                            : undefined
                    }
                >
                    <Box
                        role="progressbar"
                        aria-label={t("auth.download.title")}
                        aria-valuenow={percent}
                        style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
                    >
                        <Box style={{ width: `${percent}%`, height: space.sm, backgroundColor: colors.primary }} />
                    </Box>
                    <Text variant="titleMedium">{percent}%</Text>
                </EmptyState>
            ) : (
                <Loading />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    track: { alignSelf: "stretch", marginTop: space.lg, borderRadius: radius.sm, overflow: "hidden" },
});
