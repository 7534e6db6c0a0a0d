const placeholderNames = ["to", "digits", "text", "code", "templateId"] as const;
const placeholder = /\{(\w+)\}/g;

type PlaceholderName = (typeof placeholderNames)[number];
export type Placeholders = Record<PlaceholderName, string>;
type Escape = (value: string) => string;

function isPlaceholder(name: string): name is PlaceholderName {
    return placeholderNames.some((known) => known === name);
}

export function unknownPlaceholders(template: string): string[] {
    return [...template.matchAll(placeholder)].map(([, name = ""]) => name).filter((name) => !isPlaceholder(name));
}

/** One pass, so that a value is never read as a template. */
export function fillTemplate(template: string, values: Placeholders, escape: Escape): string {
    return template.replace(placeholder, (whole, name: string) => (isPlaceholder(name) ? escape(values[name]) : whole));
}

export function escapeFor(contentType: string): Escape {
    if (/json/i.test(contentType)) return (value) => JSON.stringify(value).slice(1, -1);
    if (/x-www-form-urlencoded/i.test(contentType)) return encodeURIComponent;
    if (/xml/i.test(contentType)) return (value) => value.replace(/[<>&"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
    return (value) => value;
}
