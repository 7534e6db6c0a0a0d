import { useTranslation } from "../i18n";
import { WholePage } from "./WholePage";

export function OtherTab() {
    const { t } = useTranslation();
    return <WholePage icon="tab" title={t("auth.otherTab.title")} hint={t("auth.otherTab.hint")} />;
}
