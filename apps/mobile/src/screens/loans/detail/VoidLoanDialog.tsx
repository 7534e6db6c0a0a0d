import type { Id } from "@shg/types";
import { useTranslation } from "react-i18next";
import { ReasonDialog } from "../../../components/ReasonDialog";
import { useSave } from "../../../forms/use-save";

export function VoidLoanDialog({ loanId, onDismiss }: { loanId: Id; onDismiss: () => void }) {
    const { t } = useTranslation();
    const { save, error } = useSave();
    const confirm = async (reason: string) => {
        const savedText = t("entries.void.done");
        if (await save({ name: "voidLoan", params: { id: loanId }, body: { reason } }, { savedText })) onDismiss();
    };
    return (
        <ReasonDialog
            title={t("loans.void.title")}
            message={t("loans.void.body")}
            confirm={{ icon: "cancel", label: t("loans.void.action") }}
            error={error}
            onConfirm={confirm}
            onDismiss={onDismiss}
        />
    );
}
