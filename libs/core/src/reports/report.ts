import type { LoansReport, ReportType, SavingsReport } from "@shg/types";
import type { Books } from "../books/books";
import type { Period } from "../dates/period";
import { type IncomeReport, incomeReportOf } from "./income-report";
import { loansReportOf } from "./loans-report";
import { savingsReportOf } from "./savings-report";

export type { IncomeReport };
export type Report = SavingsReport | LoansReport | IncomeReport;

const reportMakers = { savings: savingsReportOf, loans: loansReportOf, income: incomeReportOf };

/** The one set of figures behind a report's screen, its PDF, its workbook and its HTTP reply. */
export function reportOf(books: Books, type: ReportType, period: Period): Report {
    return reportMakers[type](books, period);
}
