import { useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { useCommandForm } from "../../forms/use-command-form";
import type { Guide, Step } from "./steps";

type Options<Typed extends FieldValues, Values> = Parameters<typeof useCommandForm<Typed, Values>>[0];

/** A step's form, which is saved on the way out in either direction. `onSaved` is for a save that stays on the step. */
export function useStepForm<Typed extends FieldValues, Values>(guide: Guide, options: Options<Typed, Values>) {
    const destination = useRef<Step>(undefined);
    const form = useCommandForm({
        ...options,
        savedText: null,
        onSaved: (...saved) => (destination.current ? guide.goTo(destination.current) : options.onSaved?.(...saved)),
    });
    const { isDirty } = form.formState;

    function saveFor(step: Step | undefined): void {
        destination.current = step;
        form.submit();
    }
    return {
        form,
        leaveFor: (step: Step) => (isDirty ? saveFor(step) : guide.goTo(step)),
        saveAndStay: () => saveFor(undefined),
    };
}
