import { useNavigation } from "@react-navigation/native";
import { useSyncStatus } from "@shg/redux";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Box } from "../../components/primitives/Box";
import { Touchable } from "../../components/primitives/Touchable";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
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
        <Touchable
            role="button"
            testID="sync-status"
            onPress={() => navigation.navigate("Outbox")}
            style={[styles.band, { backgroundColor: container }]}
        >
            <Box style={styles.line}>
                <Icon name={icon} color={color} />
                <Box style={styles.words}>
                    <Text variant="labelLarge" style={{ color }}>
                        {headline}
                    </Text>
                    {detail ? (
                        <Text variant="bodySmall" style={{ color }}>
                            {detail}
                        </Text>
                    ) : null}
                </Box>
                <Icon name="chevron-right" color={color} />
            </Box>
        </Touchable>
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
