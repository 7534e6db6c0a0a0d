import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { TouchableRipple } from "react-native-paper";
import type { MomentPickerProps } from "./moment-picker-props";

const twoDigits = (value: number) => String(value).padStart(2, "0");

// The picker works in the phone's own time zone: going through UTC would shift the day.
function toLocal(mode: MomentPickerProps["mode"], text: string): Date {
    const [first = 0, second = 0, third = 0] = text.split(/[-:]/).map(Number);
    return mode === "date" ? new Date(first, second - 1, third, 12) : new Date(2000, 0, 1, first, second);
}

function fromLocal(mode: MomentPickerProps["mode"], picked: Date): string {
    return mode === "date"
        ? `${picked.getFullYear()}-${twoDigits(picked.getMonth() + 1)}-${twoDigits(picked.getDate())}`
        : `${twoDigits(picked.getHours())}:${twoDigits(picked.getMinutes())}`;
}

/** Where the picker starts, and how far it goes. */
function rangeOf({ mode, value, min, max }: MomentPickerProps) {
    // A phone whose clock was reset has a today before the books began, and iOS's picker throws on such a range.
    const last = min && max && max < min ? min : max;
    let first = value || fromLocal(mode, new Date());
    if (min && first < min) first = min;
    if (last && first > last) first = last;
    return {
        value: toLocal(mode, first),
        minimumDate: min ? toLocal(mode, min) : undefined,
        maximumDate: last ? toLocal(mode, last) : undefined,
    };
}

export function MomentPicker(props: MomentPickerProps) {
    const { mode, value, onChange, children } = props;
    const [isShownInline, setShownInline] = useState(false);
    const picker = () => ({
        mode,
        ...rangeOf(props),
        onValueChange: (_event: unknown, picked: Date) => onChange(fromLocal(mode, picked)),
    });
    const open = () => {
        Keyboard.dismiss();
        if (Platform.OS === "android") return DateTimePickerAndroid.open(picker());
        // The wheel reports only turns, so what it first shows has to be taken as chosen.
        const shown = fromLocal(mode, picker().value);
        if (shown !== value) onChange(shown);
        setShownInline(!isShownInline);
    };
    return (
        <>
            <TouchableRipple role="button" onPress={open}>
                {children}
            </TouchableRipple>
            {isShownInline && <DateTimePicker {...picker()} display="spinner" />}
        </>
    );
}
