import { type Books, formatRupees, type InputProblem } from "@shg/core";
import type { ErrorBody, ErrorCode } from "@shg/types";
import { accountName } from "./account-name";
import { formatDate, formatMonth } from "./dates";
import { en } from "./en";
import { isKeyOf } from "./is-key-of";
import type { Translate } from "./translator";

/** The server's codes, and those for failures on the phone itself. */
type KnownCode = ErrorCode | keyof typeof en.errors.code;

const MOST_ROWS_NAMED = 3;

function isKnown(code: string): code is KnownCode {
    return isKeyOf(en.errors.code, code);
}

function details(t: Translate, code: KnownCode, error: ErrorBody, books?: Books): string[] {
    if (code === "limit_reached") return error.max === undefined ? [] : [t("errors.detail.limit", { max: error.max })];
    if (code === "before_start") {
        return error.date ? [t("errors.detail.earliest", { date: formatDate(t, error.date) })] : [];
    }
    if (error.rows) {
        return error.rows.slice(0, MOST_ROWS_NAMED).map((row) =>
            t("errors.detail.dueRow", {
                name: books?.members.get(row.memberId)?.name ?? t("common.member"),
                month: formatMonth(t, row.month),
                paid: formatRupees(row.paid),
                due: formatRupees(row.due),
            })
        );
    }
    if (error.max !== undefined) return [t("errors.detail.mostPayable", { amount: formatRupees(error.max) })];
    if (error.available !== undefined) return [t("errors.detail.available", { amount: formatRupees(error.available) })];
    return [];
}

/** A refusal in the user's language. `books` lets it name the account or member. */
export function errorText(t: Translate, error: ErrorBody, books?: Books): string {
    const { code, accountId, date, available, retryAfterSeconds: seconds } = error;
    if (!isKnown(code)) return error.message;

    if (code === "insufficient_balance" && accountId && date && available !== undefined) {
        return t("errors.detail.balance", {
            account: accountName(t, accountId, books),
            date: formatDate(t, date),
            available: formatRupees(available),
        });
    }
    if (code === "too_many_requests" && seconds !== undefined) {
        return seconds <= 120
            ? t("errors.detail.waitSeconds", { seconds })
            : t("errors.detail.waitUntilLater", { minutes: Math.ceil(seconds / 60) });
    }

    const text = [t(`errors.code.${code}`), ...details(t, code, error, books)].join(" ");
    const member = error.memberId && !error.rows ? books?.members.get(error.memberId) : undefined;
    return member ? `${member.name}: ${text}` : text;
}

export function problemText(t: Translate, problem: InputProblem): string {
    return t(`errors.input.${problem}`);
}
