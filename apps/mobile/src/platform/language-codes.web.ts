/** expo-localization would also load each language's number formats, which delays the start. */
export function languageCodes(): (string | null | undefined)[] {
    return navigator.languages.map((tag) => tag.toLowerCase().split("-")[0]);
}
