import { createI18n, loadLanguage } from "@shg/translations";
import type { Language } from "@shg/types";
import { announceLanguage } from "./platform/page";

/** The app's one translator. Components use `useTranslation`; form schemas use `i18n.t`. */
export const i18n = createI18n();

let wanted: Language = "en";

export async function showLanguage(language: Language): Promise<void> {
    wanted = language;
    await loadLanguage(i18n, language);
    // She may have picked another while this one was loading.
    if (wanted !== language) return;
    await i18n.changeLanguage(language);
    announceLanguage(language);
}
