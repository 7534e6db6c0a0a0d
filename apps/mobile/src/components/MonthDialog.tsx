import { monthsFromTo } from "@shg/core";
import { formatMonthName } from "@shg/translations";
import type { IsoMonth } from "@shg/types";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { hasLargeText, space } from "../theme";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { PeriodArrows, type PeriodProps } from "./PeriodArrows";
import { Box } from "./primitives/Box";
import { Text } from "./Text";

const yearOf = (month: IsoMonth) => month.slice(0, 4);

/** A year's twelve months at a time. */
export function MonthDialog({ value, onChange, min, max, onClose }: PeriodProps & { onClose: () => void }) {
    const { t } = useTranslation();
    const [year, setYear] = useState(yearOf(value));
    function choose(month: IsoMonth): void {
        onClose();
        onChange(month);
    }
    return (
        <Dialog
            title={t("common.month")}
            onDismiss={onClose}
            actions={<Button mode="text" icon="close" label={t("common.cancel")} onPress={onClose} />}
        >
            <PeriodArrows value={year} onChange={setYear} min={min && yearOf(min)} max={max && yearOf(max)}>
                <Text variant="titleMedium">{year}</Text>
            </PeriodArrows>
            <Box style={styles.months}>
                {monthsFromTo(`${year}-01`, `${year}-12`).map((month) => (
                    <Button
                        key={month}
                        mode={month === value ? "contained" : "tonal"}
                        label={formatMonthName(t, month)}
                        disabled={month < (min ?? month) || month > (max ?? month)}
                        onPress={() => choose(month)}
                        style={styles.month}
                    />
                ))}
            </Box>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    months: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    month: { flexGrow: 1, flexBasis: hasLargeText ? "45%" : "30%" },
});
