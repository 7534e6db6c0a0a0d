import { useDeferredValue } from "react";
import { View } from "react-native";
import type { MomentPickerProps } from "./moment-picker-props";

const unseen = {
    position: "absolute",
    inset: 0,
    width: "100%",
    height: "100%",
    boxSizing: "border-box",
    opacity: 0,
    cursor: "pointer",
} as const;

/** The browser's input lies unseen over the field: by itself it would write the date in the browser's language. */
export function MomentPicker({ mode, label, value, onChange, min, max, onFocusChange, children }: MomentPickerProps) {
    // Slow to build, and there is nothing of it to see in the first frame.
    const hasInput = useDeferredValue(true, false);
    return (
        <View>
            {children}
            {hasInput && (
                <input
                    type={mode}
                    aria-label={label}
                    value={value}
                    min={min}
                    max={max}
                    onChange={(event) => onChange(event.target.value)}
                    onClick={({ currentTarget }) => "showPicker" in currentTarget && currentTarget.showPicker()}
                    onFocus={() => onFocusChange(true)}
                    onBlur={() => onFocusChange(false)}
                    style={unseen}
                />
            )}
        </View>
    );
}
