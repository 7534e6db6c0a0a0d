import { useSession } from "@shg/redux";
import { useState } from "react";
import { Button } from "../components/Button";
import { Dialog } from "../components/Dialog";
import { Text } from "../components/Text";
import { useTranslation } from "../i18n";
import { updateNow } from "../platform/installation";

/** It can be put off: a meeting must be able to go on, and the queue waits for the update. */
export function UpdateDialog() {
    const { t } = useTranslation();
    const { updateRequired } = useSession();
    const [isPutOff, setPutOff] = useState(false);
    if (!updateRequired || isPutOff) return null;
    const actions = (
        <>
            <Button mode="text" icon="clock-outline" label={t("auth.update.later")} onPress={() => setPutOff(true)} />
            {updateNow && <Button icon="update" label={t("auth.update.now")} onPress={() => void updateNow?.()} />}
        </>
    );
    return (
        <Dialog title={t("errors.code.update_required")} onDismiss={() => setPutOff(true)} actions={actions}>
            <Text variant="bodyLarge">{t("auth.update.body")}</Text>
        </Dialog>
    );
}
