import { useState } from "react";

interface Form<Values> {
    handleSubmit: (onValid: (values: Values) => void) => () => Promise<unknown>;
    submit: () => void;
}

/** Puts a question between a valid form and its save. `isReady` may find fault with the values first. */
export function useAskFirst<Values>(form: Form<Values>, isReady: (values: Values) => boolean = () => true) {
    const [isAsking, setAsking] = useState(false);
    const dismiss = () => setAsking(false);
    return {
        isAsking,
        dismiss,
        ask: () => void form.handleSubmit((values) => setAsking(isReady(values)))(),
        confirm: () => {
            dismiss();
            form.submit();
        },
    };
}
