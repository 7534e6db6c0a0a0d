import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/EmptyState";

export function OtherTab() {
    const { t } = useTranslation();
    return <EmptyState icon="tab" title={t("auth.otherTab.title")} hint={t("auth.otherTab.hint")} />;
}
