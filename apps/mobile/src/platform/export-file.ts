import regular from "@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf";
import bold from "@expo-google-fonts/mukta/600SemiBold/Mukta_600SemiBold.ttf";
import { htmlOf, type ReportDocument, WORKBOOK_TYPE, workbookOf } from "@shg/reports";
import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { fontFamily } from "../theme/fonts";

export const PDF_OPENS_PRINT_DIALOG: boolean = false;

/** In points. Only iOS reads the margins; Android takes them from the page's own style. */
const A4 = { width: 595, height: 842, margins: { top: 40, bottom: 40, left: 34, right: 34 } };
/** Android's web view would otherwise enlarge the page's text by the phone's font setting. */
const TEXT_ZOOM_PERCENT = 100;
/** expo-print has no timeout of its own, and a job that hung would block every later export. */
const PRINT_TIMEOUT_MS = 60_000;

async function inlined(family: string, font: number) {
    const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
    return { family, base64: await new File(localUri ?? uri).base64() };
}

function printed(html: string): Promise<{ uri: string }> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error("Printing timed out")), PRINT_TIMEOUT_MS);
        printToFileAsync({ html, ...A4, textZoom: TEXT_ZOOM_PERCENT })
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

/** Each resolves when the share sheet closes, whether she sent the file or not. */
export async function exportPdf(report: ReportDocument): Promise<void> {
    const fonts = { regular: await inlined(fontFamily.regular, regular), bold: await inlined(fontFamily.bold, bold) };
    const { uri } = await printed(htmlOf(report, fonts));
    const file = new File(Paths.cache, `${report.fileName}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: report.title });
}

export async function exportWorkbook(report: ReportDocument): Promise<void> {
    const bytes = await workbookOf(report);
    const file = new File(Paths.cache, `${report.fileName}.xlsx`);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, {
        mimeType: WORKBOOK_TYPE,
        UTI: "org.openxmlformats.spreadsheetml.sheet",
        dialogTitle: report.title,
    });
}
