import type { Column } from "../document";

export const textColumn = (title: string): Column => ({ title, kind: "text" });
export const moneyColumn = (title: string): Column => ({ title, kind: "money" });
export const dateColumn = (title: string): Column => ({ title, kind: "date" });
