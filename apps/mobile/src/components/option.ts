import type { IconName } from "./Icon";

export interface Option<Value extends string = string> {
    value: Value;
    label: string;
    icon?: IconName;
    description?: string;
}

export interface ChoiceProps<Value extends string> {
    options: readonly Option<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
}
