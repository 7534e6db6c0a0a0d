import { useTranslation } from "../i18n";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** The whole screen, for a record that went away while it was open, as a refused pending one does. */
export function MissingRecord({ title }: { title: string }) {
    const { t } = useTranslation();
    return (
        <Screen title={title}>
            <EmptyState icon="file-question-outline" title={t("common.notFound")} />
        </Screen>
    );
}
