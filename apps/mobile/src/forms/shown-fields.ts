import { useEffect } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";

// A form may hold values that it is not showing, and an error put on one of those would never be seen.
const shownFields = new WeakMap<object, Set<string>>();

export function useShownField(control: object, name: string): void {
    useEffect(() => {
        const names = shownFields.get(control) ?? new Set();
        shownFields.set(control, names.add(name));
        return () => void names.delete(name);
    }, [control, name]);
}

export function isOnScreen<Typed extends FieldValues, Values>(
    control: Control<Typed, unknown, Values>,
    name: string
): name is FieldPath<Typed> {
    return shownFields.get(control)?.has(name) ?? false;
}
