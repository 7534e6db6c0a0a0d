import { useIsOfficer } from "@shg/redux";
import { StyleSheet } from "react-native";
import { radius } from "../theme";
import type { Action } from "./action";
import { Button } from "./Button";

/** The screen's "+" button. Only an officer sees it. */
export function Fab({
    icon = "plus",
    label,
    onPress,
}: Pick<Action, "label" | "onPress"> & Partial<Pick<Action, "icon">>) {
    return useIsOfficer() ? <Button icon={icon} label={label} onPress={onPress} style={styles.fab} /> : null;
}

const styles = StyleSheet.create({
    fab: { minHeight: 56, borderRadius: radius.lg, boxShadow: "0 2px 6px rgba(0, 0, 0, 0.3)" },
});
