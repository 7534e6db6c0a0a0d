import { describe, expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { arrearsOfMonths, fullSavingsOf, openingMembersOf, usualOpeningSavingsOf, withUsualSavings } from "./moving-in";

const sixYearsOld = { formationDate: "2020-11-01", booksStartDate: "2026-11-01" };

describe("moving in", () => {
    it.each([
        [false, 72, 7200],
        [true, 73, 7300],
    ])("with the start month saved: %s, a founder has saved %i months", (startMonthSaved, months, amount) => {
        const { group } = new TestGroup({ ...sixYearsOld, startMonthSaved }).books;
        expect(fullSavingsOf(group)).toEqual({ months, amount: rupees(amount) });
    });

    it("turns months of arrears into rupees", () => {
        expect(arrearsOfMonths(new TestGroup(sixYearsOld).books.group, 3)).toBe(rupees(300));
    });

    it("does not take an exception that was entered first for everyone's figure", () => {
        const group = new TestGroup(sixYearsOld);
        group.addMember({ name: "Exception", openingSavings: rupees(7000) });
        group.addMember({ name: "Blank" });

        expect(withUsualSavings(openingMembersOf(group.books)).map(({ name }) => name)).toEqual(["Blank"]);
    });

    it("gives the same figure to everyone but exceptions, later joiners and the bookkeeper", () => {
        const group = new TestGroup(sixYearsOld);
        group.addMember({ name: "Exception", openingSavings: rupees(7000) });
        group.addMember({ name: "First", openingSavings: rupees(7200) });
        group.addMember({ name: "Second", openingSavings: rupees(7200) });
        group.addMember({ name: "Blank" });
        group.addMember({ name: "Later", joinDate: "2026-11-02" });
        const members = openingMembersOf(group.books);

        expect(usualOpeningSavingsOf(members)).toBe(rupees(7200));
        expect(withUsualSavings(members).map(({ name }) => name)).toEqual(["First", "Second", "Blank"]);
    });
});
