import { errorCatalogue } from "@shg/types";
import { describe, expect, it } from "vitest";
import { en } from "./en";
import { hi } from "./hi";
import { mr } from "./mr";

function textsOf(tree: object, prefix = ""): [string, string][] {
    return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
        typeof value === "string" ? [[prefix + key, value]] : textsOf(value, `${prefix}${key}.`)
    );
}

function placeholdersByKey(tree: object) {
    return Object.fromEntries(textsOf(tree).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]));
}

const isEnglish = (text: string) =>
    /[a-z]{3,} [a-z]{3,}/i.test(text.replace(/{{.*?}}/g, "")) && !/[\u0900-\u097f]/.test(text);

const keysWhere = (tree: object, isWrong: (text: string, key: string) => boolean) =>
    textsOf(tree).flatMap(([key, text]) => (isWrong(text, key) ? [key] : []));

describe.each(Object.entries({ mr, hi }))("%s", (_name, language) => {
    it("has exactly the keys and placeholders that English has", () => {
        expect(placeholdersByKey(language)).toEqual(placeholdersByKey(en));
    });

    it("has no sentence left in English", () => {
        expect(keysWhere(language, isEnglish)).toEqual([]);
    });
});

describe.each(Object.entries({ en, mr, hi }))("every text in %s", (_name, language) => {
    it("says something, in the digits 0 to 9", () => {
        expect(keysWhere(language, (text) => text.trim() === "" || /[०-९]/.test(text))).toEqual([]);
    });

    it("needs no plural rules, which Hermes lacks", () => {
        expect(keysWhere(language, (_text, key) => /_(zero|one|two|few|many|other)$/.test(key))).toEqual([]);
    });
});

it("words every refusal that the server can give", () => {
    expect(Object.keys(en.errors.code)).toEqual(expect.arrayContaining(Object.keys(errorCatalogue)));
});
