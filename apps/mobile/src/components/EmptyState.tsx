import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, useAppTheme } from "../theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { Hint } from "./Hint";
import { Icon, type IconName } from "./Icon";
import { Box } from "./primitives/Box";
import { Text } from "./Text";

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
        <Box style={styles.state}>
            <Box style={[styles.disc, { backgroundColor: colors.secondaryContainer }]}>
                <Icon name={icon} size={36} color={colors.primary} />
            </Box>
            <Text variant="titleMedium" style={styles.title}>
                {title}
            </Text>
            {hint ? <Hint centred>{hint}</Hint> : null}
            {children}
            {action && <Button {...action} style={styles.action} />}
        </Box>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.xl },
    disc: { width: 72, height: 72, borderRadius: 36, alignItems: "center", justifyContent: "center" },
    title: { textAlign: "center" },
    action: { marginTop: space.sm },
});
