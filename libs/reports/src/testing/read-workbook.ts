import ExcelJS from "exceljs";

/** The workbook as an independent reader sees it, with each row's filled cells. */
export async function readWorkbook(bytes: Uint8Array) {
    const workbook = await new ExcelJS.Workbook().xlsx.load(new Uint8Array(bytes).buffer);
    const sheet = workbook.worksheets[0];
    const rows: ExcelJS.Cell[][] = [];
    sheet.eachRow((row) => {
        const cells: ExcelJS.Cell[] = [];
        row.eachCell((cell) => cells.push(cell));
        rows.push(cells);
    });
    return { sheet, cells: rows.flat(), values: rows.map((cells) => cells.map(({ value }) => value)) };
}
