import { useNavigation } from "@react-navigation/native";
import { formatRupees, monthProgressOf } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import { formatMonth } from "@shg/translations";
import type { IsoMonth } from "@shg/types";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { Box } from "../../components/primitives/Box";
import { useTranslation } from "../../i18n";
import { space } from "../../theme";
import { PaymentDetails } from "./PaymentDetails";
import { useOtherUnsavedMonth, useSheetEditor } from "./sheet-drafts";

export function SheetHeader({ month, onShowMonth }: { month: IsoMonth; onShowMonth: (month: IsoMonth) => void }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOfficer = useIsOfficer();
    const { markRows, chosenDetails } = useSheetEditor(month);
    const unsavedMonth = useOtherUnsavedMonth(month);
    const { due, paid, dueCount, paidCount, unpaidIds } = useBooks((books) => monthProgressOf(books, month), [month]);
    // An amount that she has typed is kept: "all paid" is for the rest.
    const tickAll = () => markRows(unpaidIds, (row) => ({ ...row, saving: row.saving || "ticked" }));

    return (
        <Box style={styles.header}>
            <Hint centred>
                {dueCount === 0
                    ? t("savings.nothingDue")
                    : t("savings.progress", { paidCount, dueCount, paid: formatRupees(paid), due: formatRupees(due) })}
            </Hint>
            {isOfficer && unsavedMonth && (
                <Notice
                    tone="warning"
                    action={{
                        icon: "arrow-right",
                        label: t("savings.openIt"),
                        onPress: () => onShowMonth(unsavedMonth),
                    }}
                >
                    {t("savings.unsavedElsewhere", { month: formatMonth(t, unsavedMonth) })}
                </Notice>
            )}
            {isOfficer && (
                <Box style={styles.buttons}>
                    {unpaidIds.length > 0 && (
                        <Button
                            mode="tonal"
                            icon="check-all"
                            label={t("savings.allPaid")}
                            onPress={tickAll}
                            style={styles.button}
                        />
                    )}
                    <Button
                        mode="outlined"
                        icon="hand-coin-outline"
                        label={t("savings.instalments")}
                        onPress={() => navigation.navigate("Collection", chosenDetails())}
                        style={styles.button}
                    />
                </Box>
            )}
            {isOfficer && <PaymentDetails month={month} />}
        </Box>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.xs },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1 },
});
