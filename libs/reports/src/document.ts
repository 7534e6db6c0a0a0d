import type { IsoDate, Language, Paise } from "@shg/types";

/** Words, an amount in paise, a date, or nothing. */
export type Cell = string | Paise | { date: IsoDate } | undefined;

export interface Column {
    title: string;
    kind: "text" | "money" | "date";
}

export interface Row {
    cells: Cell[];
    style?: "total" | "voided";
}

export interface Table {
    title?: string;
    columns: Column[];
    rows: Row[];
}

export interface Total {
    label: string;
    amount: Paise;
    /** The figure that the others lead to. */
    isMain?: boolean;
}

export interface TotalsGroup {
    title?: string;
    totals: Total[];
}

/** What a report says. The screen shows its totals, and only a file needs its tables. */
export interface Content {
    /** Whose passbook, or which account. */
    about?: string;
    isEmpty: boolean;
    summary: TotalsGroup[];
    /** What a reader needs to square the totals with another report's. */
    remark?: string;
    tables: () => Table[];
}

/** A report in words and figures. The PDF and the workbook only lay it out, so they cannot disagree. */
export interface ReportDocument {
    language: Language;
    /** Without an extension. */
    fileName: string;
    groupName: string;
    title: string;
    period: string;
    summary: TotalsGroup[];
    remark?: string;
    tables: Table[];
    /** "No entries", for a period that has none. */
    emptyText: string | undefined;
    notes: string[];
}
