import { createI18n, loadLanguage, type Translate } from "@shg/translations";
import type { Language } from "@shg/types";
import { createContext, type ReactNode, use } from "react";
import { I18nextProvider, useTranslation as useI18next } from "react-i18next";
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

const Translation = createContext<{ t: Translate }>(i18n);

/** Calls react-i18next's hook once for the whole app: it copies the translator for each component that calls it. */
export function TranslationProvider({ children }: { children: ReactNode }) {
    const translation = useI18next(undefined, { i18n });
    return (
        <Translation value={translation}>
            <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </Translation>
    );
}

export function useTranslation(): { t: Translate } {
    return use(Translation);
}
