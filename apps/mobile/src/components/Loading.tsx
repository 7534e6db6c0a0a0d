import { ActivityIndicator, StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { space, useAppTheme } from "../theme";

export function Loading() {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <ActivityIndicator
            size="large"
            color={colors.primary}
            aria-label={t("common.loading")}
            style={styles.spinner}
        />
    );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
