import { previewLoan, scheduleTotalsOf, unpaidOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Instalment } from "@shg/types";
import { useDeferredValue, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Box } from "../../../components/primitives/Box";
import { ValueRow } from "../../../components/ValueRow";
import { useTranslation } from "../../../i18n";
import { space } from "../../../theme";
import { ScheduleTable } from "../ScheduleTable";
import { termsOf } from "./loan-command";
import { type LoanControl, termsSchemaOf } from "./loan-fields";

interface Props {
    control: LoanControl;
    isOpening: boolean;
}

/** Undefined until the terms can be read. It trails the typing, so that a slow phone shows each key at once. */
function useSchedule({ control, isOpening }: Props): Instalment[] | undefined {
    const typed = useDeferredValue(useWatch({ control }));
    const schema = useMemo(() => termsSchemaOf(isOpening), [isOpening]);
    return useBooks(
        (books) => {
            const { data } = schema.safeParse(typed);
            const terms = data && termsOf(data, isOpening, books.group.booksStartDate);
            return terms && previewLoan(terms, terms.date).schedule;
        },
        [schema, typed]
    );
}

/** Pinned above Save to stay in view as she types, unless large text would leave no room for the fields. */
export function PreviewSummary(props: Props) {
    const { t } = useTranslation();
    const schedule = useSchedule(props);
    if (!schedule?.[0]) return null;
    return (
        <Box testID="loan-summary">
            <ValueRow flush label={t("loans.form.firstInstalment")} amount={unpaidOf(schedule[0])} />
            <ValueRow flush label={t("loans.form.totalInterest")} amount={scheduleTotalsOf(schedule).interest} />
        </Box>
    );
}

export function PreviewTable(props: Props) {
    const schedule = useSchedule(props);
    return schedule ? (
        <Box style={styles.edgeToEdge}>
            <ScheduleTable isPreview schedule={schedule} />
        </Box>
    ) : null;
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
