import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { CheckRow } from "../CheckRow";
import { Chips } from "../Chips";
import type { ChoiceProps, Option } from "../option";
import { FieldFrame, type FrameProps } from "./FieldFrame";
import { type FieldProps, useField } from "./use-field";

/** One of a few, all in view: chips, or radio rows where the options have descriptions. It belongs to no form. */
export function ChoiceInput<Value extends string>({
    label,
    options,
    value,
    onChange,
    hint,
    error,
    frameRef,
}: ChoiceProps<Value> & FrameProps & { label: string }) {
    return (
        <FieldFrame heading={label} hint={hint} error={error} frameRef={frameRef}>
            {options.some((option) => option.description) ? (
                <View role="radiogroup" aria-label={label}>
                    {options.map((option) => (
                        <CheckRow
                            key={option.value}
                            flush
                            role="radio"
                            label={option.label}
                            description={option.description}
                            checked={option.value === value}
                            onChange={() => onChange(option.value)}
                        />
                    ))}
                </View>
            ) : (
                <Chips label={label} options={options} value={value} onChange={onChange} />
            )}
        </FieldFrame>
    );
}

export function ChoiceField<Values extends FieldValues, Output>({
    options,
    ...props
}: FieldProps<Values, Output> & { options: readonly Option[] }) {
    return <ChoiceInput {...useField(props)} options={options} />;
}
