import { correctionFrom } from "@shg/core";
import { useBooks } from "@shg/redux";
import { describeEntry } from "@shg/translations";
import type { Entry, Id } from "@shg/types";
import { FormScreen } from "../../components/FormScreen";
import { Hint } from "../../components/Hint";
import { MissingRecord } from "../../components/MissingRecord";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { correctionDefaults, correctionFormSchema } from "./correction-form";
import { CorrectionFields } from "./CorrectionFields";
import { useRecheck } from "../../forms/use-recheck";

function CorrectionForm({ entry, onSaved }: { entry: Entry; onSaved: (replacementId: Id) => void }) {
    const { t } = useTranslation();
    const { text } = useBooks((books) => describeEntry(t, books, entry), [t, entry]);
    const form = useCommandForm({
        schema: correctionFormSchema(entry),
        defaults: correctionDefaults(entry),
        command: ({ reason, ...edited }) => ({
            name: "correctEntry",
            params: { id: entry.id },
            body: { ...correctionFrom(entry, edited), reason },
        }),
        fields: { interest: "amount" },
        savedText: t("entries.correct.done"),
        onSaved,
    });
    useRecheck(form, "reason");
    useRecheck(form, "to");
    return (
        <FormScreen title={t("entries.correct.title")} subtitle={text} form={form}>
            <Hint>{t("entries.correct.hint")}</Hint>
            <CorrectionFields entry={entry} control={form.control} />
        </FormScreen>
    );
}

/** Correct, for every kind of entry but a loan. */
export function CorrectEntry({ route, navigation }: ScreenProps<"CorrectEntry">) {
    const { t } = useTranslation();
    const { entryId } = route.params;
    const entry = useBooks((books) => books.entries.get(entryId), [entryId]);
    if (!entry) return <MissingRecord title={t("entries.correct.title")} />;
    return <CorrectionForm entry={entry} onSaved={(id) => navigation.popTo("EntryDetail", { entryId: id })} />;
}
