import type { FieldValues } from "react-hook-form";
import { Input, type InputOptions } from "./Input";
import { type FieldProps, useField } from "./use-field";

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputOptions;

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
    const { control, name, label, optional, hint, ...options } = props;
    const { isOn: _isOn, ...field } = useField({ control, name, label, optional, hint });
    return <Input {...options} {...field} />;
}

export function AmountField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
    return <TextField prefix="₹" inputMode="decimal" selectTextOnFocus {...props} />;
}

export function CountField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
    return <TextField inputMode="numeric" selectTextOnFocus {...props} />;
}

/** Shows +91 until she types a dialling code of her own. */
export function PhoneField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
    const { control, name, label, optional, hint, ...options } = props;
    const { isOn: _isOn, ...field } = useField({ control, name, label, optional, hint });
    return (
        <Input
            prefix={field.value.trim().startsWith("+") ? undefined : "+91"}
            inputMode="tel"
            {...options}
            {...field}
        />
    );
}
