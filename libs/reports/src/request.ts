import { type Books, incomeReportOf, loansReportOf, type Period, savingsReportOf } from "@shg/core";
import { formatDate, formatPeriod, type Translate } from "@shg/translations";
import { type AccountId, type Id, type IsoDate, type Language, reportTypes } from "@shg/types";
import { cashBookContent } from "./contents/cash-book";
import { incomeContent } from "./contents/income";
import { loansContent } from "./contents/loans";
import { passbookContent } from "./contents/passbook";
import { savingsContent } from "./contents/savings";
import { statementsContent } from "./contents/statements";
import type { Content, ReportDocument } from "./document";
import { fileNameOf } from "./file-name";

export const reportSubjects = [...reportTypes, "passbook", "cashBook", "statements"] as const;
export type ReportSubject = (typeof reportSubjects)[number];

/** A period is a month or a year, so no file covers more. */
export type ReportRequest = { period: Period } & (
    | { subject: Exclude<ReportSubject, "passbook" | "cashBook"> }
    | { subject: "passbook"; memberId: Id }
    | { subject: "cashBook"; account?: AccountId }
);

interface ReportContext {
    t: Translate;
    language: Language;
    today: IsoDate;
    /** The books include entries that the server has not taken yet. */
    hasPending?: boolean;
}

export function contentOf(t: Translate, books: Books, request: ReportRequest): Content {
    const { period } = request;
    switch (request.subject) {
        case "savings":
            return savingsContent(t, savingsReportOf(books, period));
        case "loans":
            return loansContent(t, books, loansReportOf(books, period));
        case "income":
            return incomeContent(t, books, incomeReportOf(books, period));
        case "passbook":
            return passbookContent(t, books, request.memberId, period);
        case "cashBook":
            return cashBookContent(t, books, request.account, period);
        case "statements":
            return statementsContent(t, books, period);
    }
}

export function documentOf(books: Books, request: ReportRequest, context: ReportContext): ReportDocument {
    const { t, language, today, hasPending } = context;
    const { name, village } = books.group;
    const { about, isEmpty, summary, remark, tables } = contentOf(t, books, request);
    const title = t(`reports.subjects.${request.subject}`);
    return {
        language,
        fileName: fileNameOf(name, title, about, request.period.key),
        groupName: village ? `${name}, ${village}` : name,
        title: about ? `${title}: ${about}` : title,
        period: formatPeriod(t, request.period.key),
        summary,
        remark,
        tables: tables(),
        emptyText: isEmpty ? t("reports.noEntries") : undefined,
        notes: [t("reports.madeOn", { date: formatDate(t, today) }), ...(hasPending ? [t("reports.hasPending")] : [])],
    };
}
