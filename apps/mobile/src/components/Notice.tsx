import { StyleSheet } from "react-native";
import { radius, space, type Tone, useTone } from "../theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Box } from "./primitives/Box";
import { Text } from "./Text";
import { useAnnouncement } from "./use-announcement";

interface Props {
    children: string;
    title?: string;
    tone?: Tone;
    icon?: IconName;
    action?: Action;
}

const icons: Record<Tone, IconName> = {
    neutral: "information-outline",
    info: "information-outline",
    positive: "check-circle-outline",
    warning: "alert-outline",
    error: "alert-circle-outline",
};

export function Notice({ children, title, tone = "info", icon, action }: Props) {
    const { container, onContainer: color } = useTone(tone);
    useAnnouncement(tone === "error" ? children : undefined);
    return (
        <Box role={tone === "error" ? "alert" : undefined} style={[styles.notice, { backgroundColor: container }]}>
            <Box style={styles.row}>
                <Icon name={icon ?? icons[tone]} color={color} />
                <Box style={styles.words}>
                    {title ? (
                        <Text variant="titleSmall" style={{ color }}>
                            {title}
                        </Text>
                    ) : null}
                    <Text variant="bodyMedium" style={{ color }}>
                        {children}
                    </Text>
                </Box>
            </Box>
            {action && <Button {...action} style={styles.action} />}
        </Box>
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: radius.md, padding: space.md, gap: space.sm },
    row: { flexDirection: "row", gap: space.md },
    words: { flex: 1 },
    action: { alignSelf: "flex-end" },
});
