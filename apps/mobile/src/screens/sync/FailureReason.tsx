import { subjectOf, useAppStore } from "@shg/redux";
import { duplicateText, errorText } from "@shg/translations";
import { Notice } from "../../components/Notice";
import { useTranslation } from "../../i18n";
import type { Failure } from "./failure";

/** Why the server refused an item: the rule with its figures, or who has already recorded what. */
export function FailureReason({ item, error, isOpenGroup }: Failure) {
    const { t } = useTranslation();
    const app = useAppStore();
    const books = isOpenGroup ? app.books() : undefined;

    const duplicates = (error.duplicates ?? []).map((duplicate) => {
        const words = duplicateText(t, duplicate);
        const row = books && item.subject === "" ? subjectOf(books, books.record(duplicate.existingId)) : "";
        return row ? `${row}: ${words}` : words;
    });
    if (duplicates.length === 0) return <Notice tone="error">{errorText(t, error, books)}</Notice>;
    return (
        <Notice tone="warning" title={t("common.duplicate.title")}>
            {duplicates.join("\n")}
        </Notice>
    );
}
