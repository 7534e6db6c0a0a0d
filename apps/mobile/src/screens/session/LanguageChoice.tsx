import { useAppStore, useSession } from "@shg/redux";
import { languageNames } from "@shg/translations";
import { Chips } from "../../components/Chips";
import { useTranslation } from "../../i18n";

const options = (["mr", "hi", "en"] as const).map((value) => ({ value, label: languageNames[value] }));

export function LanguageChoice() {
    const { t } = useTranslation();
    const { setLanguage } = useAppStore();
    const { language } = useSession();
    return (
        <Chips
            label={t("settings.language")}
            options={options}
            value={language}
            onChange={(chosen) => void setLanguage(chosen)}
        />
    );
}
