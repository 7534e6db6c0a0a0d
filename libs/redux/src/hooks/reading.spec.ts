import { type Books, isSameJson } from "@shg/core";
import { TestGroup } from "@shg/core/testing";
import { describe, expect, it } from "vitest";
import { isSameUnchanging, Reading } from "./reading";

describe("a component that reads the books, after a deposit", () => {
    it.each([
        ["an unchanged record", (books: Books) => books.group, isSameUnchanging, false],
        ["an unchanged number", (books: Books) => books.members.size, isSameUnchanging, false],
        ["a changed number", (books: Books) => books.balance("cash"), isSameUnchanging, true],
        ["one of the books' own maps", (books: Books) => books.entries, isSameUnchanging, true],
        ["equal data, compared as JSON", (books: Books) => [books.group.name], isSameJson, false],
    ])("reading %s", (_, read, isSame, isDrawnAgain) => {
        const group = new TestGroup();
        const reading = new Reading();
        const box = () => reading.of(group.books, [group.books.version], read, isSame);
        const before = box();
        group.deposit(100);
        expect(box() !== before).toBe(isDrawnAgain);
    });
});
