import { annualRateOf, monthlyRateOf, parseRate } from "@shg/core";
import { StyleSheet } from "react-native";
import { Input } from "../../../components/fields/Input";
import { useField } from "../../../components/fields/use-field";
import { Box } from "../../../components/primitives/Box";
import { useTranslation } from "../../../i18n";
import { hasLargeText, space } from "../../../theme";
import type { LoanControl } from "./loan-fields";

/** Well past the limit, so that a yearly rate typed in the monthly field shows what it would come to. */
const MOST_CONVERTED_PCT = 10_000;

function converted(text: string, convert: (ratePct: number) => number): string {
    const rate = parseRate(text, MOST_CONVERTED_PCT);
    return rate.ok ? String(convert(rate.value)) : "";
}

/** The rate by the month and by the year: typing either fills in the other. The yearly one is what is saved. */
export function RateFields({ control }: { control: LoanControl }) {
    const { t } = useTranslation();
    const monthly = useField({ control, name: "monthlyRate", label: t("loans.form.monthlyRate") });
    const annual = useField({ control, name: "annualRatePct", label: t("loans.form.annualRate") });
    const inputOf = (own: typeof monthly, other: typeof monthly, convert: (ratePct: number) => number) => {
        const { isOn: _isOn, error, ...field } = own;
        const change = (text: string) => {
            own.onChange(text);
            other.onChange(converted(text, convert));
        };
        // Blank only because the other could not be read, which says why.
        const isBlameless = own.value === "" && other.value !== "";
        return (
            <Box style={!hasLargeText && styles.half}>
                <Input
                    {...field}
                    suffix="%"
                    inputMode="decimal"
                    selectTextOnFocus
                    error={isBlameless ? undefined : error}
                    onChange={change}
                />
            </Box>
        );
    };
    return (
        <Box style={styles.pair}>
            {inputOf(monthly, annual, annualRateOf)}
            {inputOf(annual, monthly, monthlyRateOf)}
        </Box>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: hasLargeText ? "column" : "row", gap: space.md },
    half: { flex: 1 },
});
