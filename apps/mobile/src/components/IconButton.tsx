import { StyleSheet } from "react-native";
import { TOUCH_TARGET, useAppTheme } from "../theme";
import type { Action } from "./action";
import { Icon } from "./Icon";
import { Touchable } from "./primitives/Touchable";

/** Only for signs that everyone knows; `label` is read out, not shown. */
export function IconButton({ icon, label, onPress, destructive, disabled }: Action & { disabled?: boolean }) {
    const { colors } = useAppTheme();
    const color = destructive ? colors.error : colors.onSurface;
    return (
        <Touchable
            borderless
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={styles.button}
        >
            <Icon name={icon} color={disabled ? colors.onSurfaceDisabled : color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        alignItems: "center",
        justifyContent: "center",
    },
});
