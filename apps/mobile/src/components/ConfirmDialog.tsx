import type { ReactNode } from "react";
import { useTranslation } from "../i18n";
import type { Action } from "./action";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Notice } from "./Notice";
import { Text } from "./Text";

interface Props {
    title: string;
    message?: string;
    children?: ReactNode;
    confirm: Action;
    cancelLabel?: string;
    onDismiss: () => void;
    /** In place of `onDismiss` for Back and a tap outside, which can be accidents. */
    onBack?: () => void;
    /** Why the confirmed write was refused. */
    error?: string;
}

export function ConfirmDialog({ title, message, children, confirm, cancelLabel, onDismiss, onBack, error }: Props) {
    const { t } = useTranslation();
    const actions = (
        <>
            <Button mode="text" icon="close" label={cancelLabel ?? t("common.cancel")} onPress={onDismiss} />
            <Button {...confirm} />
        </>
    );
    return (
        <Dialog title={title} onDismiss={onBack ?? onDismiss} actions={actions}>
            {message ? <Text variant="bodyLarge">{message}</Text> : null}
            {children}
            {error ? <Notice tone="error">{error}</Notice> : null}
        </Dialog>
    );
}
