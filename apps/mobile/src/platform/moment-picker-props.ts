import type { ReactNode } from "react";

export interface MomentPickerProps {
    mode: "date" | "time";
    label: string;
    /** `YYYY-MM-DD` or `HH:mm`, or empty. */
    value: string;
    onChange: (value: string) => void;
    min?: string;
    max?: string;
    onFocusChange: (isFocused: boolean) => void;
    /** The field as it is drawn. A tap on it opens the system's picker. */
    children: ReactNode;
}
