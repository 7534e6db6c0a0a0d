import { useIsOfficer } from "@shg/redux";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { radius, space } from "../theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Box } from "./primitives/Box";

/** The screen's "+" button. Only an officer sees it. */
export function Fab({
    icon = "plus",
    label,
    onPress,
}: Pick<Action, "label" | "onPress"> & Partial<Pick<Action, "icon">>) {
    return useIsOfficer() ? <Button icon={icon} label={label} onPress={onPress} style={styles.fab} /> : null;
}

/** A "+" that opens into several kinds of entry, each with its words. */
export function SpeedDial({ label, actions }: { label: string; actions: Action[] }) {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const close = () => setOpen(false);
    return (
        <>
            <Box style={[styles.opener, isOpen && styles.covered]}>
                <Fab label={label} onPress={() => setOpen(true)} />
            </Box>
            {isOpen && (
                <Overlay label={label} onDismiss={close} style={styles.place}>
                    <ScrollView style={styles.scroller} contentContainerStyle={styles.actions}>
                        {actions.map((action) => {
                            const choose = () => {
                                close();
                                action.onPress();
                            };
                            return <Button key={action.label} {...action} mode="tonal" onPress={choose} />;
                        })}
                    </ScrollView>
                    <Button icon="close" label={t("common.close")} onPress={close} style={styles.fab} />
                </Overlay>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    fab: { minHeight: 56, borderRadius: radius.lg, boxShadow: "0 2px 6px rgba(0, 0, 0, 0.3)" },
    opener: { maxWidth: "100%" },
    covered: { opacity: 0 },
    place: { justifyContent: "flex-end", alignItems: "flex-end", gap: space.md },
    scroller: { flexGrow: 0, maxWidth: "100%" },
    actions: { alignItems: "flex-end", gap: space.sm },
});
