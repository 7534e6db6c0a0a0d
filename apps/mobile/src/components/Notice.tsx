import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { radius, space, type Tone, useTone } from "../theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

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
    return (
        <View role={tone === "error" ? "alert" : undefined} style={[styles.notice, { backgroundColor: container }]}>
            <View style={styles.row}>
                <Icon name={icon ?? icons[tone]} color={color} />
                <View style={styles.words}>
                    {title ? (
                        <Text variant="titleSmall" style={{ color }}>
                            {title}
                        </Text>
                    ) : null}
                    <Text variant="bodyMedium" style={{ color }}>
                        {children}
                    </Text>
                </View>
            </View>
            {action && <Button {...action} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: radius.md, padding: space.md, gap: space.sm },
    row: { flexDirection: "row", gap: space.md },
    words: { flex: 1 },
    action: { alignSelf: "flex-end" },
});
