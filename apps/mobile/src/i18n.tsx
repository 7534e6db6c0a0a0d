import { createI18n, loadLanguage, type Translate } from "@shg/translations";
import type { Language } from "@shg/types";
import { createContext, type ReactNode, use, useMemo } from "react";
// oxlint-disable-next-line no-restricted-imports -- the one place that calls it
import { useTranslation as useI18next } from "react-i18next";
import { announceLanguage } from "./platform/page";

/** The app's one translator. Components use `useTranslation`; form schemas use `i18n.t`. */
export const i18n = createI18n();

let wanted: Language = "en";

export async function showLanguage(language: Language): Promise<void> {
    wanted = language;
    await loadLanguage(i18n, language);
    // She may have picked another while this one was loading.
    if (wanted !== language) return;
    // Changing it to what it is would redraw every screen.
    if (i18n.language !== language) await i18n.changeLanguage(language);
    announceLanguage(language);
}

const Translation = createContext<{ t: Translate }>(i18n);

const MOST_REMEMBERED = 2000;

/** The rows of a list ask for the same few words, mostly with the same amounts. */
function remembering(t: Translate): Translate {
    const known = new Map<unknown, unknown>();
    return new Proxy(t, {
        apply(translate, self, args) {
            const key: unknown = args.length > 1 ? JSON.stringify(args) : args[0];
            if (known.size > MOST_REMEMBERED) known.clear();
            if (!known.has(key)) known.set(key, Reflect.apply(translate, self, args));
            return known.get(key);
        },
    });
}

/** Calls react-i18next's hook once for the whole app: it copies the translator for each component that calls it. */
export function TranslationProvider({ children }: { children: ReactNode }) {
    const { t } = useI18next(undefined, { i18n });
    const translation = useMemo(() => ({ t: remembering(t) }), [t]);
    return <Translation value={translation}>{children}</Translation>;
}

export function useTranslation(): { t: Translate } {
    return use(Translation);
}
