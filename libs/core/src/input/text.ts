const DEVANAGARI_ZERO = 0x966;

export function toAsciiDigits(text: string): string {
    return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** Keyboards and pasted contacts add joiners and direction marks that nobody can see. */
export function tidyTyped(text: string): string {
    return toAsciiDigits(text.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ""))
        .replace(/\s+/g, " ")
        .trim();
}

/** Two spellings that differ only in case, spacing, digits or Unicode form fold to the same text. */
export function foldText(text: string): string {
    return tidyTyped(text.normalize("NFC")).toLowerCase();
}

/** Every word of the query is somewhere in the text. */
export function matchesSearch(text: string, query: string): boolean {
    const folded = foldText(text);
    return foldText(query)
        .split(" ")
        .every((word) => folded.includes(word));
}
