export * from "./document";
export * from "./excel/workbook";
export * from "./pdf/html";
export * from "./request";
