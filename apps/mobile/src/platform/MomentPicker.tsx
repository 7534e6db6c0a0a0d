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

export function MomentPicker({ mode, value, onChange, min, max, children }: MomentPickerProps) {
    const [isShownInline, setShownInline] = useState(false);
    const picker = () => ({
        mode,
        value: value ? toLocal(mode, value) : new Date(),
        minimumDate: min ? toLocal(mode, min) : undefined,
        maximumDate: max ? toLocal(mode, max) : undefined,
        onValueChange: (_event: unknown, picked: Date) => onChange(fromLocal(mode, picked)),
    });
    const open = () => {
        Keyboard.dismiss();
        if (Platform.OS === "android") return DateTimePickerAndroid.open(picker());
        // The wheel reports only turns, so what it first shows has to be taken as chosen.
        if (!value) onChange(fromLocal(mode, picker().value));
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
