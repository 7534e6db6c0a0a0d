import { useEffect } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

type Form<Typed extends FieldValues> = Pick<UseFormReturn<Typed>, "subscribe" | "getFieldState" | "trigger">;

/** An error that rests on other fields goes once they mend it. By itself a form rechecks only the field typed in. */
export function useRecheck<Typed extends FieldValues>(
    { subscribe, getFieldState, trigger }: Form<Typed>,
    name: FieldPath<Typed>
): void {
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ type }) => {
                    if (type === "change" && getFieldState(name).invalid) void trigger(name);
                },
            }),
        [subscribe, getFieldState, trigger, name]
    );
}
