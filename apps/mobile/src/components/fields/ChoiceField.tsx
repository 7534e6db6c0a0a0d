import { CheckRow } from "../CheckRow";
import { Chips } from "../Chips";
import { Box } from "../primitives/Box";
import { FieldFrame } from "./FieldFrame";
import { optionsField, type OptionsInputProps } from "./options-field";

/** One of a few, all in view: chips, or radio rows where the options have descriptions. It belongs to no form. */
export function ChoiceInput<Value extends string>({
    label,
    options,
    value,
    onChange,
    hint,
    error,
    frameRef,
}: OptionsInputProps<Value>) {
    return (
        <FieldFrame heading={label} hint={hint} error={error} frameRef={frameRef}>
            {options.some((option) => option.description) ? (
                <Box role="radiogroup" aria-label={label}>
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
                </Box>
            ) : (
                <Chips label={label} options={options} value={value} onChange={onChange} />
            )}
        </FieldFrame>
    );
}

export const ChoiceField = optionsField(ChoiceInput);
