import { parsePeriod, shiftPeriod } from "@shg/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { space } from "../theme";
import { IconButton } from "./IconButton";
import { Box } from "./primitives/Box";

export interface PeriodProps {
    /** A month "2026-11", a calendar year "2026" or a financial year "FY2026-27". */
    value: string;
    onChange: (period: string) => void;
    /** In the same form as `value`. */
    min?: string;
    max?: string;
}

/** Back and forward, on either side of the period's name. */
export function PeriodArrows({ value, onChange, min, max, children }: PeriodProps & { children: ReactNode }) {
    const { t } = useTranslation();
    const period = parsePeriod(value);
    const isMonth = period.kind === "month";
    return (
        <Box style={styles.row}>
            <IconButton
                icon="chevron-left"
                label={t(isMonth ? "common.previousMonth" : "common.previousYear")}
                disabled={min !== undefined && value <= min}
                onPress={() => onChange(shiftPeriod(period, -1).key)}
            />
            <Box aria-live="polite" style={styles.name}>
                {children}
            </Box>
            <IconButton
                icon="chevron-right"
                label={t(isMonth ? "common.nextMonth" : "common.nextYear")}
                disabled={max !== undefined && value >= max}
                onPress={() => onChange(shiftPeriod(period, 1).key)}
            />
        </Box>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.xs },
    name: { flex: 1, alignItems: "center" },
});
