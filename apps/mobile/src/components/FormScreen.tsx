import { type ReactNode, useEffect } from "react";
import { useTranslation } from "../i18n";
import type { Action } from "./action";
import { Block } from "./Block";
import { Button } from "./Button";
import { FormError } from "./FormError";
import { Screen, type ScreenProps } from "./Screen";
import { hideToast } from "./toast";

interface Props extends Omit<ScreenProps, "body" | "fab" | "refreshable"> {
    /** From `useCommandForm`. */
    form: { submit: () => void; isSaving: boolean; error: string | undefined; dialogs: ReactNode };
    /** In place of "Save". */
    save?: Partial<Omit<Action, "onPress">>;
}

/** Fields, then any refusal, then `footer` and Save pinned above the keyboard. */
export function FormScreen({ form, save, footer, children, ...screen }: Props) {
    const { t } = useTranslation();
    // The last form's "Saved" must not stand over one that is not.
    useEffect(hideToast, []);
    const pinned = (
        <>
            {footer}
            <Button icon="check" label={t("common.save")} {...save} busy={form.isSaving} onPress={form.submit} />
        </>
    );
    return (
        <Screen {...screen} footer={pinned}>
            <Block>
                {children}
                {form.error ? <FormError>{form.error}</FormError> : null}
            </Block>
            {form.dialogs}
        </Screen>
    );
}
