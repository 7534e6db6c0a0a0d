import { parsePeriod, shiftPeriod } from "@shg/core";
import { formatPeriod } from "@shg/translations";
import { StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { space } from "../theme";
import { IconButton } from "./IconButton";
import { Box } from "./primitives/Box";
import { Text } from "./Text";

interface Props {
    /** A month "2026-11", a calendar year "2026" or a financial year "FY2026-27". */
    value: string;
    onChange: (period: string) => void;
    /** In the same form as `value`. */
    min?: string;
    max?: string;
}

export function PeriodStepper({ value, onChange, min, max }: Props) {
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
            <Text variant="titleMedium" aria-live="polite" style={styles.period}>
                {formatPeriod(t, value)}
            </Text>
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
    period: { flex: 1, textAlign: "center" },
});
