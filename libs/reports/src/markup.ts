const ENTITIES: Partial<Record<string, string>> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

/** For both HTML and XML, in text or in a double-quoted attribute. */
export function escapeMarkup(text: string): string {
    return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

// oxlint-disable-next-line no-control-regex -- finding control characters is its purpose
const UNWRITABLE = /[\ud800-\udbff][\udc00-\udfff]|[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff\ufffe\uffff]/g;

/** Replaces what markup cannot hold: control characters, and half of an emoji. */
export function replaceUnwritable(text: string, replacement: (character: string) => string): string {
    return text.replace(UNWRITABLE, (found) => (found.length === 2 ? found : replacement(found)));
}
