import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space, useAppTheme } from "../theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { Hint } from "./Hint";
import { Icon, type IconName } from "./Icon";

export interface EmptyStateProps {
    icon: IconName;
    title: string;
    /** What to do next. */
    hint?: string;
    action?: Action;
    children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps) {
    const { colors } = useAppTheme();
    return (
        <View style={styles.state}>
            <View style={[styles.disc, { backgroundColor: colors.secondaryContainer }]}>
                <Icon name={icon} size={36} color={colors.primary} />
            </View>
            <Text variant="titleMedium" style={styles.title}>
                {title}
            </Text>
            {hint ? <Hint centred>{hint}</Hint> : null}
            {children}
            {action && <Button {...action} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.xl },
    disc: { width: 72, height: 72, borderRadius: 36, alignItems: "center", justifyContent: "center" },
    title: { textAlign: "center" },
    action: { marginTop: space.sm },
});
