/** Lets a stored word pick its own text where there is one. */
export function isKeyOf<Texts extends object>(texts: Texts, key: string): key is keyof Texts & string {
    return Object.keys(texts).includes(key);
}
