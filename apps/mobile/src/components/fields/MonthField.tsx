import type { IsoMonth } from "@shg/types";
import type { FieldValues } from "react-hook-form";
import { PeriodStepper } from "../PeriodStepper";
import { Box } from "../primitives/Box";
import { FieldBox } from "./FieldBox";
import { FieldFrame } from "./FieldFrame";
import { memoField } from "./memo-field";
import { type FieldProps, useField } from "./use-field";

export const MonthField = memoField(function MonthField<Values extends FieldValues, Output>({
    min,
    max,
    ...props
}: FieldProps<Values, Output> & { min?: IsoMonth; max?: IsoMonth }) {
    const { label, value, onChange, hint, error, frameRef } = useField(props);
    return (
        <FieldFrame hint={hint} error={error} frameRef={frameRef}>
            <FieldBox label={label} hasError={Boolean(error)}>
                <Box role="group" aria-label={label}>
                    <PeriodStepper value={value} onChange={onChange} min={min} max={max} />
                </Box>
            </FieldBox>
        </FieldFrame>
    );
});
