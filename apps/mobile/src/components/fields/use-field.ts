import { useContext, useImperativeHandle, useRef } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import type { TextInput, View } from "react-native";
import { useShownField } from "../../forms/shown-fields";
import { useTranslation } from "../../i18n";
import { Reveal } from "../screen-context";

export interface FieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
    /** Adds "(optional)" to the label. */
    optional?: boolean;
    hint?: string;
}

/** Binds a field to its form. The form's first error scrolls its field into view and puts the cursor in it. */
export function useField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    optional,
    hint,
}: FieldProps<Values, Output>) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    useShownField(control, name);
    const reveal = useContext(Reveal);
    const frameRef = useRef<View>(null);
    const inputRef = useRef<TextInput>(null);
    useImperativeHandle(field.ref, () => ({
        focus() {
            inputRef.current?.focus();
            reveal(frameRef.current);
        },
    }));
    const value: unknown = field.value;
    return {
        label: optional ? t("common.optional", { label }) : label,
        value: typeof value === "string" ? value : "",
        isOn: value === true,
        onChange: (next: string | boolean) => field.onChange(next),
        hint,
        error: fieldState.error?.message,
        frameRef,
        inputRef,
    };
}
