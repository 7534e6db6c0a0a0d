import { useNavigation } from "@react-navigation/native";
import { useSyncStatus } from "@shg/redux";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Icon } from "../../components/Icon";
import { space, TOUCH_TARGET, useTone } from "../../theme";
import { statusWords } from "./status-words";

/** Last synced, so many pending, so many failed. It opens the list of those items. It goes first on a flush Screen. */
export function SyncStatusLine({ onlyWithUnsent }: { onlyWithUnsent?: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const status = useSyncStatus();
    const { icon, tone, headline, detail } = statusWords(t, status);
    const { container, onContainer: color } = useTone(tone);
    if (onlyWithUnsent && status.pending + status.failed === 0) return null;
    return (
        <TouchableRipple
            role="button"
            testID="sync-status"
            onPress={() => navigation.navigate("Outbox")}
            style={[styles.band, { backgroundColor: container }]}
        >
            <View style={styles.line}>
                <Icon name={icon} color={color} />
                <View style={styles.words}>
                    <Text variant="labelLarge" style={{ color }}>
                        {headline}
                    </Text>
                    {detail ? (
                        <Text variant="bodySmall" style={{ color }}>
                            {detail}
                        </Text>
                    ) : null}
                </View>
                <Icon name="chevron-right" color={color} />
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    band: { marginBottom: space.xs },
    line: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
    },
    words: { flex: 1 },
});
