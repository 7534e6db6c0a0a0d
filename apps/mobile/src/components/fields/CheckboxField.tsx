import type { FieldValues } from "react-hook-form";
import { CheckRow } from "../CheckRow";
import { FieldFrame } from "./FieldFrame";
import { memoField } from "./memo-field";
import { type FieldProps, useField } from "./use-field";

export const CheckboxField = memoField(function CheckboxField<Values extends FieldValues, Output>(
    props: FieldProps<Values, Output>
) {
    const { label, isOn, onChange, hint, error, frameRef } = useField(props);
    return (
        <FieldFrame error={error} frameRef={frameRef}>
            <CheckRow flush label={label} description={hint} checked={isOn} onChange={onChange} />
        </FieldFrame>
    );
});
