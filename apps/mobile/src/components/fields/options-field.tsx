import type { ComponentType } from "react";
import type { FieldValues } from "react-hook-form";
import type { ChoiceProps, Option } from "../option";
import type { FrameProps } from "./FieldFrame";
import { type FieldProps, useField } from "./use-field";

export type OptionsInputProps<Value extends string> = ChoiceProps<Value> & FrameProps & { label: string };

/** Makes a form's field of an input that offers options. */
export function optionsField(Input: ComponentType<OptionsInputProps<string>>) {
    return function OptionsField<Values extends FieldValues, Output>({
        options,
        ...props
    }: FieldProps<Values, Output> & { options: readonly Option[] }) {
        return <Input {...useField(props)} options={options} />;
    };
}
