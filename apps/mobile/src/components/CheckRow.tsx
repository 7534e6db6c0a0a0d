import { StyleSheet } from "react-native";
import { space, TOUCH_TARGET, useAppTheme } from "../theme";
import { Hint } from "./Hint";
import { Icon } from "./Icon";
import { Box } from "./primitives/Box";
import { Touchable } from "./primitives/Touchable";
import { Text } from "./Text";

interface Props {
    label: string;
    description?: string;
    checked: boolean;
    onChange: (checked: boolean) => void;
    role?: "checkbox" | "radio";
    disabled?: boolean;
    /** Inside a Block, form or dialog, which has the margins already. */
    flush?: boolean;
}

const marks = {
    checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
    radio: { on: "radiobox-marked", off: "radiobox-blank" },
} as const;

/** A tick box or radio button whose whole row can be tapped. */
export function CheckRow({ label, description, checked, onChange, role = "checkbox", disabled, flush }: Props) {
    const { colors } = useAppTheme();
    const color = checked ? colors.primary : colors.onSurfaceVariant;
    return (
        <Touchable role={role} aria-checked={checked} disabled={disabled} onPress={() => onChange(!checked)}>
            <Box style={[styles.row, !flush && styles.margins]}>
                <Icon name={marks[role][checked ? "on" : "off"]} size={26} color={disabled ? colors.outline : color} />
                <Box style={styles.words}>
                    <Text variant="bodyLarge">{label}</Text>
                    {description ? <Hint>{description}</Hint> : null}
                </Box>
            </Box>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: TOUCH_TARGET, paddingVertical: 2 },
    margins: { paddingHorizontal: space.lg },
    words: { flex: 1 },
});
