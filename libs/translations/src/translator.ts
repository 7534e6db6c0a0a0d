import type { Language } from "@shg/types";
import { createInstance, type i18n, type TFunction } from "i18next";
import { en } from "./en";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export type Translate = TFunction;

/** Each in its own script, so that she can find hers whatever the app is showing. */
export const languageNames: Record<Language, string> = { mr: "मराठी", hi: "हिन्दी", en: "English" };

const loaders: Record<Language, () => Promise<typeof en>> = {
    en: () => Promise.resolve(en),
    mr: async () => (await import("./mr")).mr,
    hi: async () => (await import("./hi")).hi,
};

/** Ready at once, in English. */
export function createI18n(): i18n {
    const instance = createInstance();
    void instance.init({
        lng: "en",
        fallbackLng: "en",
        resources: { en: { translation: en } },
        initAsync: false,
        // React and the report builders do their own escaping.
        interpolation: { escapeValue: false },
    });
    return instance;
}

export async function loadLanguage(instance: i18n, language: Language): Promise<void> {
    if (!instance.hasResourceBundle(language, "translation")) {
        instance.addResourceBundle(language, "translation", await loaders[language]());
    }
}

/** For code outside React. */
export async function translatorFor(language: Language): Promise<Translate> {
    const instance = createI18n();
    await loadLanguage(instance, language);
    return instance.getFixedT(language);
}
