import { CASH, formatRupees, modeOfAccount, planSheet } from "@shg/core";
import type { IsoMonth } from "@shg/types";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { Box } from "../../components/primitives/Box";
import { showToast } from "../../components/toast";
import { TotalAndSave } from "../../components/TotalAndSave";
import { useSave } from "../../forms/use-save";
import { useTranslation } from "../../i18n";
import { space } from "../../theme";
import { PinnedRefusal } from "../../components/PinnedRefusal";
import { useSheetDraft, useSheetEditor } from "./sheet-drafts";

/** The running total, and Save. */
export function SheetFooter({ month }: { month: IsoMonth }) {
    const { t } = useTranslation();
    const { id, date, account, plan } = useSheetDraft(
        month,
        (sheet) => sheet,
        ({ rows, ...sheet }, books, today) => ({
            ...sheet,
            plan: planSheet(books, { month, date: sheet.date, today }, rows),
        })
    );
    const { startOver } = useSheetEditor(month);
    const { save, judgeAhead, isSaving, error, dialog } = useSave();
    const hasSaved = useRef(false);
    const body = { id, date, ...modeOfAccount(account), rows: plan.payments };
    const draft = plan.payments.length > 0 ? ({ name: "saveSheet", params: { month }, body } as const) : undefined;
    useEffect(() => judgeAhead(() => draft));

    async function saveSheet(): Promise<void> {
        if (!draft) {
            // After a save, this is the second half of a double tap, and "saved" should stay in view.
            if (!hasSaved.current && !isSaving) showToast(t("savings.nothingMarked"));
            return;
        }
        const savedText = plan.total > 0 ? t("savings.savedAmount", { amount: formatRupees(plan.total) }) : undefined;
        if ((await save(draft, { savedText })) === undefined) return;
        hasSaved.current = true;
        startOver();
    }

    return (
        <Box testID="sheet-footer" style={styles.footer}>
            <PinnedRefusal>{error}</PinnedRefusal>
            <TotalAndSave
                testID="sheet-total"
                label={t(account === CASH ? "savings.cashToHold" : "savings.toBank")}
                total={plan.total}
                isSaving={isSaving}
                onSave={() => void saveSheet()}
            />
            {dialog}
        </Box>
    );
}

const styles = StyleSheet.create({ footer: { gap: space.xs } });
