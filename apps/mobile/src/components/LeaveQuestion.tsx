import { useTranslation } from "../i18n";
import { ConfirmDialog } from "./ConfirmDialog";

/** Asked before typed work is dropped. */
export function LeaveQuestion({ onLeave, onStay }: { onLeave: () => void; onStay: () => void }) {
    const { t } = useTranslation();
    return (
        <ConfirmDialog
            title={t("common.leave.title")}
            message={t("common.leave.body")}
            cancelLabel={t("common.leave.stay")}
            confirm={{ icon: "exit-to-app", label: t("common.leave.discard"), destructive: true, onPress: onLeave }}
            onDismiss={onStay}
        />
    );
}
