import { CASH, formatRupees, modeOfAccount, planSheet } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { IsoMonth } from "@shg/types";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../components/Button";
import { Money } from "../../components/Money";
import { Notice } from "../../components/Notice";
import { showToast } from "../../components/toast";
import { useSave } from "../../forms/use-save";
import { space } from "../../theme";
import { useSheetDraft, useSheetEditor } from "./sheet-drafts";

/** The running total, and Save. */
export function SheetFooter({ month }: { month: IsoMonth }) {
    const { t } = useTranslation();
    const { id, date, account, rows } = useSheetDraft(month, (draft) => draft);
    const { forget } = useSheetEditor(month);
    const plan = useBooks((books, today) => planSheet(books, { month, date, today }, rows), [month, date, rows]);
    const { save, isSaving, error, dialog } = useSave();
    const hasSaved = useRef(false);

    async function saveSheet(): Promise<void> {
        if (plan.payments.length === 0) {
            // After a save, this is the second half of a double tap, and "saved" should stay in view.
            if (!hasSaved.current && !isSaving) showToast(t("savings.nothingMarked"));
            return;
        }
        const body = { id, date, ...modeOfAccount(account), rows: plan.payments };
        const savedText = plan.total > 0 ? t("savings.savedAmount", { amount: formatRupees(plan.total) }) : undefined;
        if ((await save({ name: "saveSheet", params: { month }, body }, { savedText })) === undefined) return;
        hasSaved.current = true;
        forget();
    }

    return (
        <View testID="sheet-footer" style={styles.footer}>
            {error ? <Notice tone="error">{error}</Notice> : null}
            <View style={styles.row}>
                <View aria-live="polite" style={styles.total}>
                    <Text variant="bodySmall" maxFontSizeMultiplier={1.4}>
                        {t(account === CASH ? "savings.cashToHold" : "savings.toBank")}
                    </Text>
                    <Money amount={plan.total} variant="titleLarge" testID="sheet-total" />
                </View>
                <Button
                    icon="check"
                    label={t("common.save")}
                    busy={isSaving}
                    onPress={() => void saveSheet()}
                    style={styles.save}
                />
            </View>
            {dialog}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { gap: space.xs },
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    total: { flex: 1 },
    save: { minWidth: "45%", maxWidth: "60%" },
});
