import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ErrorBody, Id } from "@shg/types";
import { startTransition, useEffect, useEffectEvent, useRef } from "react";
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from "react-hook-form";
import type * as z from "zod";
import type { Draft } from "./draft";
import { fieldsFor } from "./refused-field";
import { isOnScreen } from "./shown-fields";
import { useLeaveGuard } from "./use-leave-guard";
import { useSave } from "./use-save";

interface Options<Typed extends FieldValues, Values> {
    schema: z.ZodType<Values, Typed>;
    defaults: NoInfer<DefaultValues<Typed>>;
    command: (values: NoInfer<Values>) => Draft;
    /** In place of "Saved"; null for no toast. */
    savedText?: string | null;
    /** In place of going back. */
    onSaved?: (resultId: Id, values: NoInfer<Values>) => void;
    /** From a refusal's code, or the body field that it names, to the form field that shows it. */
    fields?: Partial<Record<string, NoInfer<FieldPath<Typed>>>>;
}

/** A form that saves one command. Give the result to a FormScreen, or render its `error` and `dialogs`. */
export function useCommandForm<Typed extends FieldValues, Values>(options: Options<Typed, Values>) {
    const navigation = useNavigation();
    const form = useForm<Typed, unknown, Values>({
        resolver: zodResolver(options.schema),
        defaultValues: options.defaults,
    });
    const { save, judgeAhead, isSaving, error, refusal, clearError, dialog } = useSave();
    const guard = useLeaveGuard(form.formState.isDirty);
    const lastSaved = useRef<{ typed: string; resultId: Id }>(undefined);

    const draftIfValid = useEffectEvent(() => {
        const checked = options.schema.safeParse(form.getValues());
        return checked.success ? options.command(checked.data) : undefined;
    });
    const { subscribe } = form;
    useEffect(() => {
        const callback = () => judgeAhead(() => draftIfValid());
        callback();
        return subscribe({ formState: { values: true }, callback });
    }, [subscribe, judgeAhead]);

    function showAtField(refused: ErrorBody, message: string): boolean {
        const name = fieldsFor(refused, options.fields).find((each) => isOnScreen(form.control, each));
        // Only a form that has been through `handleSubmit` clears an error when she types again.
        if (name) void form.handleSubmit(() => form.setError(name, { message }, { shouldFocus: true }))();
        return name !== undefined;
    }

    async function saveValues(values: Values): Promise<void> {
        const typed = JSON.stringify(form.getValues());
        const resultId =
            lastSaved.current?.typed === typed
                ? lastSaved.current.resultId
                : await save(options.command(values), { savedText: options.savedText, onRefused: showAtField });
        if (resultId === undefined) return;
        lastSaved.current = { typed, resultId };
        guard.allowLeaving();
        const isInView = navigation.isFocused();
        if (isInView && !options.onSaved) return navigation.goBack();
        // Not at once: the form may be about to close, and need not be redrawn first.
        startTransition(() => form.reset(form.getValues()));
        if (isInView) options.onSaved?.(resultId, values);
    }

    function submit(): void {
        // `handleSubmit` redraws every field, so it is called only where there is an error to show or to clear.
        const checked = form.formState.isSubmitted ? undefined : options.schema.safeParse(form.getValues());
        void (checked?.success ? saveValues(checked.data) : form.handleSubmit(saveValues, clearError)());
    }

    return {
        ...form,
        submit,
        /** For "save and add another": what is saved next is a new record, even if it reads the same. */
        startOver: (defaults = options.defaults) => {
            lastSaved.current = undefined;
            form.reset(defaults);
        },
        allowLeaving: guard.allowLeaving,
        isSaving,
        error,
        refusal,
        dialogs: (
            <>
                {dialog}
                {guard.dialog}
            </>
        ),
    };
}
