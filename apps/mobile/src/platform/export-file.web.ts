import { htmlOf, type ReportDocument, WORKBOOK_TYPE, workbookOf } from "@shg/reports";
import { fontFamily } from "../theme/fonts";

export const PDF_OPENS_PRINT_DIALOG = true;

const ONLY_THE_REPORT = `
html, body { height: auto; overflow: visible; }
body > :not(.report) { display: none !important; }
body > .report { display: block !important; }`;

let removeReport: (() => void) | undefined;

/** Prints from the page itself, whose fonts are loaded: asked to print a frame, some phone browsers print the app. */
export async function exportPdf(report: ReportDocument): Promise<void> {
    removeReport?.();
    const fonts = { regular: { family: fontFamily.regular }, bold: { family: fontFamily.bold } };
    const parsed = new DOMParser().parseFromString(htmlOf(report, fonts), "text/html");
    const [style, content] = [parsed.querySelector("style"), parsed.querySelector<HTMLElement>(".report")];
    if (!style || !content) throw new Error("The report has no page");
    style.media = "print";
    style.append(ONLY_THE_REPORT);
    content.style.display = "none";
    document.body.append(style, content);
    const appTitle = document.title;
    // The browser offers the title as the file's name.
    document.title = report.fileName;

    // Phones report "afterprint" before they have drawn the pages, so the report stays until she is back in the app.
    const untilBack = new AbortController();
    const remove = () => {
        untilBack.abort();
        removeReport = undefined;
        style.remove();
        content.remove();
        document.title = appTitle;
    };
    removeReport = remove;
    for (const event of ["pointerdown", "keydown", "popstate"])
        window.addEventListener(event, remove, { capture: true, signal: untilBack.signal });
    window.print();
}

function download(file: File): void {
    const link = Object.assign(document.createElement("a"), { href: URL.createObjectURL(file), download: file.name });
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function exportWorkbook(report: ReportDocument): Promise<void> {
    const file = new File([new Uint8Array(await workbookOf(report))], `${report.fileName}.xlsx`, {
        type: WORKBOOK_TYPE,
    });
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    try {
        await navigator.share({ files: [file], title: report.title });
    } catch (error) {
        // Chrome says that it can share a workbook, and then refuses to.
        const wasCancelled = error instanceof DOMException && error.name === "AbortError";
        if (!wasCancelled) download(file);
    }
}
