import type { FieldValues } from "react-hook-form";
import { AmountInput, Input, type InputOptions, type InputProps } from "./Input";
import { memoField } from "./memo-field";
import { type FieldProps, useField } from "./use-field";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputOptions;

function useInput<Values extends FieldValues, Output>(props: Props<Values, Output>): InputProps {
    const { control, name, label, optional, hint, ...options } = props;
    const { isOn: _isOn, ...field } = useField({ control, name, label, optional, hint });
    return { ...options, ...field };
}

export const TextField = memoField(function TextField<Values extends FieldValues, Output>(
    props: Props<Values, Output>
) {
    return <Input {...useInput(props)} />;
});

export const AmountField = memoField(function AmountField<Values extends FieldValues, Output>(
    props: Props<Values, Output>
) {
    return <AmountInput {...useInput(props)} />;
});

export const CountField = memoField(function CountField<Values extends FieldValues, Output>(
    props: Props<Values, Output>
) {
    return <Input inputMode="numeric" selectTextOnFocus {...useInput(props)} />;
});

/** Shows +91 until she types a dialling code of her own. */
export const PhoneField = memoField(function PhoneField<Values extends FieldValues, Output>(
    props: Props<Values, Output>
) {
    const input = useInput(props);
    return <Input prefix={input.value.trim().startsWith("+") ? undefined : "+91"} inputMode="tel" {...input} />;
});
