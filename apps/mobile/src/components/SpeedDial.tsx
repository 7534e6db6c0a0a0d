import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { space } from "../theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { Fab } from "./Fab";
import { Overlay } from "./Overlay";
import { Box } from "./primitives/Box";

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
                    <Fab icon="close" label={t("common.close")} onPress={close} />
                </Overlay>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    opener: { maxWidth: "100%" },
    covered: { opacity: 0 },
    place: { justifyContent: "flex-end", alignItems: "flex-end", gap: space.md },
    scroller: { flexGrow: 0, maxWidth: "100%" },
    actions: { alignItems: "flex-end", gap: space.sm },
});
