import type { ReactNode } from "react";
import { Text } from "react-native-paper";
import { useAppTheme } from "../theme";

/** A quiet line of explanation. */
export function Hint({ children, centred }: { children: ReactNode; centred?: boolean }) {
    const { colors } = useAppTheme();
    return (
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant, textAlign: centred ? "center" : "auto" }}>
            {children}
        </Text>
    );
}
