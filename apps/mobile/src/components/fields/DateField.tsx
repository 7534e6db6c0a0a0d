import { useToday } from "@shg/redux";
import { formatDate, formatTime } from "@shg/translations";
import type { IsoDate } from "@shg/types";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "../../i18n";
import { MomentPicker } from "../../platform/MomentPicker";
import { Text } from "../Text";
import { FieldBox } from "./FieldBox";
import { FieldFrame, type FrameProps } from "./FieldFrame";
import { memoField } from "./memo-field";
import { type FieldProps, useField } from "./use-field";

interface Range {
    min?: IsoDate;
    /** Today by default. */
    max?: IsoDate;
}

interface InputProps extends FrameProps, Range {
    label: string;
    value: string;
    onChange: (value: string) => void;
}

function MomentInput({
    mode,
    shown,
    label,
    value,
    onChange,
    min,
    max,
    hint,
    error,
    frameRef,
}: InputProps & { mode: "date" | "time"; shown: string }) {
    const { t } = useTranslation();
    const [isFocused, setFocused] = useState(false);
    return (
        <FieldFrame hint={hint} error={error} frameRef={frameRef}>
            <MomentPicker {...{ mode, label, value, onChange, min, max }} onFocusChange={setFocused}>
                <FieldBox
                    label={label}
                    hasError={Boolean(error)}
                    isFocused={isFocused}
                    icon={mode === "date" ? "calendar" : "clock-outline"}
                >
                    <Text variant="bodyLarge">{value ? shown : t("common.choose")}</Text>
                </FieldBox>
            </MomentPicker>
        </FieldFrame>
    );
}

/** A date that belongs to no form. */
export function DateInput(props: InputProps) {
    const { t } = useTranslation();
    const today = useToday();
    const date = formatDate(t, props.value);
    const shown = props.value === today ? `${t("common.today")}, ${date}` : date;
    return <MomentInput {...props} mode="date" max={props.max ?? today} shown={shown} />;
}

export const DateField = memoField(function DateField<Values extends FieldValues, Output>({
    min,
    max,
    ...props
}: FieldProps<Values, Output> & Range) {
    return <DateInput {...useField(props)} min={min} max={max} />;
});

export const TimeField = memoField(function TimeField<Values extends FieldValues, Output>(
    props: FieldProps<Values, Output>
) {
    const { t } = useTranslation();
    const field = useField(props);
    return <MomentInput {...field} mode="time" shown={formatTime(t, field.value)} />;
});
