/** A Devanagari letter takes three of the 255 bytes that a file's name may have. The period and extension follow. */
const LENGTH = { inAll: 75, about: 24 };

/** As many whole words as fit. Only a first word that is too long by itself is cut. */
function wordsWithin(length: number, text: string): string {
    const words = text.replace(/[^\w\u0900-\u097f]+/g, "-").replace(/^-|-$/g, "");
    if (words.length <= length) return words;
    const lastBreak = words.lastIndexOf("-", length);
    return words.slice(0, lastBreak > 0 ? lastBreak : length);
}

/** Without an extension. The group's name has the room that the rest leaves. */
export function fileNameOf(groupName: string, title: string, about: string | undefined, periodKey: string): string {
    const subject = wordsWithin(LENGTH.inAll, `${title} ${wordsWithin(LENGTH.about, about ?? "")}`);
    return [wordsWithin(LENGTH.inAll - subject.length, groupName), subject, periodKey].filter(Boolean).join("-");
}
