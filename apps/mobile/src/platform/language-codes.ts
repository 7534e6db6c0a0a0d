import { getLocales } from "expo-localization";

/** The device's languages, such as "mr", with her first choice first. */
export function languageCodes(): (string | null | undefined)[] {
    return getLocales().map(({ languageCode }) => languageCode);
}
