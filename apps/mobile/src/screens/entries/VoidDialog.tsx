import { useBooks } from "@shg/redux";
import type { Id } from "@shg/types";
import { ReasonDialog } from "../../components/ReasonDialog";
import { useSave } from "../../forms/use-save";
import { useTranslation } from "../../i18n";
import { ReopeningWarning } from "../loans/LeaverNotice";

interface Props {
    target: { entryId: Id } | { batchId: Id };
    onClose: () => void;
}

const wordsFor = {
    entry: { title: "entries.void.title", body: "entries.void.body", confirm: "entries.void.confirm" },
    batch: { title: "entries.void.allTitle", body: "entries.void.allBody", confirm: "entries.void.all" },
    loan: { title: "loans.void.title", body: "loans.void.body", confirm: "loans.void.action" },
} as const;

/** Asks why, then voids one entry of any kind or a whole batch. A refusal keeps it open. */
export function VoidDialog({ target, onClose }: Props) {
    const { t } = useTranslation();
    const { save, error } = useSave();
    const isBatch = "batchId" in target;
    const entries = useBooks(
        (books) => (isBatch ? books.entriesOfBatch(target.batchId) : [books.entries.get(target.entryId) ?? []].flat()),
        [target]
    );
    const isLoan = !isBatch && entries[0]?.kind === "loan";
    const words = isLoan ? wordsFor.loan : wordsFor[isBatch ? "batch" : "entry"];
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
            title={t(words.title)}
            message={t(words.body)}
            confirm={{ icon: "cancel", label: t(words.confirm) }}
            error={error}
            onConfirm={voidFor}
            onDismiss={onClose}
        >
            <ReopeningWarning entries={entries} />
        </ReasonDialog>
    );
}
