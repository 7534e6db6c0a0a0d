import type { ReactNode } from "react";
import { useAppTheme } from "../theme";
import { Text } from "./Text";

/** A quiet line of explanation. */
export function Hint({ children, centred }: { children: ReactNode; centred?: boolean }) {
    const { colors } = useAppTheme();
    return (
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant, textAlign: centred ? "center" : "auto" }}>
            {children}
        </Text>
    );
}
