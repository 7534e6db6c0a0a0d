import { type Books, CREDITED_TO_SAVINGS, type FieldChange, formatRupees, nameBehind } from "@shg/core";
import type { EditableRecord, Id } from "@shg/types";
import { accountName } from "./account-name";
import { formatDate, formatMonth, formatTime } from "./dates";
import { placeName } from "./describe-entry";
import { en } from "./en";
import { isKeyOf } from "./is-key-of";
import type { Translate } from "./translator";

const MONEY = /^(amount|opening(Cash|Grants|Savings|Arrears|Balance)|monthlySaving|penaltyAmount|unpaidInterest)$/;
const CHOICE = /^(type|category|role|title|status|interestBasis)$/;

/** Tells two loans of one member apart. */
export function loanName(t: Translate, books: Books, loanId: Id): string {
    const loan = books.loans.get(loanId);
    if (!loan) return t("entries.field.loanId");
    return `${nameBehind(books, loan)}, ${formatRupees(loan.amount)}, ${formatDate(t, loan.date)}`;
}

function choiceText(t: Translate, value: string): string {
    if (isKeyOf(en.entries.category, value)) return t(`entries.category.${value}`);
    return isKeyOf(en.entries.choice, value) ? t(`entries.choice.${value}`) : value;
}

function wordsText(t: Translate, books: Books, field: string, value: string): string {
    if (CHOICE.test(field)) return choiceText(t, value);
    if (field === "date" || field.endsWith("Date")) return formatDate(t, value);
    switch (field) {
        case "month":
            return formatMonth(t, value);
        case "time":
            return formatTime(t, value);
        case "account":
        case "from":
        case "to":
            return value === CREDITED_TO_SAVINGS ? t("entries.correct.toSavings") : placeName(t, books, value);
        case "memberId":
        case "memberIds":
        case "attendeeIds":
            return books.members.get(value)?.name ?? t("common.member");
        case "activityId":
            return books.activities.get(value)?.name ?? t("entries.field.activityId");
        case "loanId":
            return loanName(t, books, value);
        default:
            return value;
    }
}

/** A field's stored value as a person would say it. Empty for a blank one. */
function fieldValueText(t: Translate, books: Books, field: string, value: unknown): string {
    if (typeof value === "boolean") return t(value ? "entries.value.yes" : "entries.value.no");
    if (typeof value === "string") return value && wordsText(t, books, field, value);
    if (typeof value === "number") {
        return MONEY.test(field) ? formatRupees(value) : `${value}${field === "annualRatePct" ? "%" : ""}`;
    }
    if (typeof value !== "object" || value === null) return "";
    // A list, or an agenda item with its decision.
    const parts = Object.values(value).map((part: unknown) => fieldValueText(t, books, field, part));
    return parts.filter(Boolean).join(Array.isArray(value) ? ", " : " – ");
}

export function fieldName(t: Translate, field: string): string {
    return isKeyOf(en.entries.field, field) ? t(`entries.field.${field}`) : field;
}

/** Only the names that came or went, and a first list by its count: the whole group's names would fill the screen. */
function membersChangeText(t: Translate, books: Books, name: string, earlier: unknown[], later: unknown[]): string {
    const field = fieldName(t, name);
    const count = t("entries.changes.listCount", { field, number: later.length });
    if (earlier.length === 0) return count;
    const line = (key: "listAdded" | "listRemoved", list: unknown[], other: unknown[]) => {
        const names = fieldValueText(
            t,
            books,
            name,
            list.filter((id) => !other.includes(id))
        );
        return names && t(`entries.changes.${key}`, { field, names });
    };
    const lines = [line("listAdded", later, earlier), line("listRemoved", earlier, later)].filter(Boolean);
    return lines.join("\n") || count;
}

/** "Amount: was ₹1,000, now ₹100". */
export function describeFieldChange(t: Translate, books: Books, fieldChange: FieldChange): string {
    const { field, earlier, value, effectiveMonth } = fieldChange;
    // A non-officer is sent neither number.
    if (field === "phone" && !earlier && !value) return t("entries.changes.phoneHidden");
    if (field.endsWith("Ids") && Array.isArray(earlier) && Array.isArray(value))
        return membersChangeText(t, books, field, earlier, value);
    const shown = (each: unknown) => fieldValueText(t, books, field, each) || t("entries.value.blank");
    const change = t("entries.changes.line", {
        field: fieldName(t, field),
        earlier: shown(earlier),
        value: shown(value),
    });
    return effectiveMonth ? t("entries.changes.fromMonth", { change, month: formatMonth(t, effectiveMonth) }) : change;
}

export function recordName(t: Translate, books: Books, record: EditableRecord): string {
    if (record.kind === "bankAccount") return accountName(t, record.id, books);
    return record.kind === "meeting"
        ? t("entries.changes.meetingOn", { date: formatDate(t, record.date) })
        : record.name;
}
