import type { Paise } from "@shg/types";
import { StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { hasLargeText, space } from "../theme";
import { Button } from "./Button";
import { Money } from "./Money";
import { PinnedText } from "./PinnedText";
import { Box } from "./primitives/Box";

interface Props {
    label: string;
    total: Paise;
    isSaving: boolean;
    onSave: () => void;
    /** Of the total. */
    testID?: string;
}

/** The footer of a list that is ticked and saved together. */
export function TotalAndSave({ label, total, isSaving, onSave, testID }: Props) {
    const { t } = useTranslation();
    return (
        <Box style={styles.row}>
            <Box aria-live="polite" style={styles.total}>
                <PinnedText font={hasLargeText ? "body" : "note"}>{label}</PinnedText>
                <Money amount={total} variant="titleLarge" testID={testID} />
            </Box>
            <Button icon="check" label={t("common.save")} busy={isSaving} onPress={onSave} style={styles.save} />
        </Box>
    );
}

const sideBySide = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    total: { flex: 1 },
    save: { minWidth: "45%", maxWidth: "60%" },
});
const stacked = StyleSheet.create({
    row: {},
    total: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
    save: {},
});
const styles = hasLargeText ? stacked : sideBySide;
