import { useBooks } from "@shg/redux";
import type { Id } from "@shg/types";
import { useTranslation } from "react-i18next";
import { ReasonDialog } from "../../components/ReasonDialog";
import { useSave } from "../../forms/use-save";
import { ReopeningWarning } from "../loans/LeaverNotice";

interface Props {
    target: { entryId: Id } | { batchId: Id };
    onClose: () => void;
}

/** Asks why, then voids one entry of any kind or a whole batch. A refusal keeps it open. */
export function VoidDialog({ target, onClose }: Props) {
    const { t } = useTranslation();
    const { save, error } = useSave();
    const isBatch = "batchId" in target;
    const entries = useBooks(
        (books) => (isBatch ? books.entriesOfBatch(target.batchId) : [books.entries.get(target.entryId) ?? []].flat()),
        [target]
    );
    const voidFor = async (reason: string) => {
        const voidedId = await save(
            isBatch
                ? { name: "voidBatch", params: target, body: { reason } }
                : { name: "voidEntry", params: { id: target.entryId }, body: { reason } },
            { savedText: t("entries.void.done") }
        );
        if (voidedId !== undefined) onClose();
    };
    return (
        <ReasonDialog
            title={t(isBatch ? "entries.void.allTitle" : "entries.void.title")}
            message={t(isBatch ? "entries.void.allBody" : "entries.void.body")}
            confirm={{ icon: "cancel", label: t(isBatch ? "entries.void.all" : "entries.void.confirm") }}
            error={error}
            onConfirm={voidFor}
            onDismiss={onClose}
        >
            <ReopeningWarning entries={entries} />
        </ReasonDialog>
    );
}
