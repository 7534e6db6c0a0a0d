import { EmptyState } from "../components/EmptyState";
import { useTranslation } from "../i18n";

export function OtherTab() {
    const { t } = useTranslation();
    return <EmptyState icon="tab" title={t("auth.otherTab.title")} hint={t("auth.otherTab.hint")} />;
}
