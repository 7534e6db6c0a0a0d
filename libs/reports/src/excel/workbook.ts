import JSZip from "jszip";
import type { ReportDocument } from "../document";
import { escapeMarkup } from "../markup";
import { gridOf } from "./grid";
import { sheetXmlOf } from "./sheet";
import { stylesXml } from "./styles";

export const WORKBOOK_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PART_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const parts = { worksheet: "worksheets/sheet1.xml", styles: "styles.xml", sharedStrings: "sharedStrings.xml" };

function xml(root: string, namespace: string, inside: string): string {
    return `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n<${root} xmlns="${namespace}">${inside}</${root}>`;
}

function relationsXml(targets: Record<string, string>): string {
    const links = Object.entries(targets).map(
        ([kind, target]) => `<Relationship Id="${kind}" Type="${RELATIONS}/${kind}" Target="${target}"/>`
    );
    return xml("Relationships", `${SCHEMAS}/package/2006/relationships`, links.join(""));
}

function contentTypesXml(): string {
    const overrides = Object.entries({ "sheet.main": "workbook.xml", ...parts }).map(
        ([kind, path]) => `<Override PartName="/xl/${path}" ContentType="${PART_TYPE}.${kind}+xml"/>`
    );
    const defaults =
        `<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>` +
        `<Default Extension="xml" ContentType="application/xml"/>`;
    return xml("Types", `${SCHEMAS}/package/2006/content-types`, defaults + overrides.join(""));
}

/** The bytes of an .xlsx file. */
export async function workbookOf(report: ReportDocument): Promise<Uint8Array> {
    const { sheet, strings } = sheetXmlOf(gridOf(report));
    // The period is ours and short; a sheet's name takes only 31 characters, and not every one.
    const tab = `<sheet name="${escapeMarkup(report.period)}" sheetId="1" xmlns:r="${RELATIONS}" r:id="worksheet"/>`;
    const files = {
        "[Content_Types].xml": contentTypesXml(),
        "_rels/.rels": relationsXml({ officeDocument: "xl/workbook.xml" }),
        "xl/workbook.xml": xml("workbook", MAIN, `<sheets>${tab}</sheets>`),
        "xl/_rels/workbook.xml.rels": relationsXml(parts),
        [`xl/${parts.worksheet}`]: xml("worksheet", MAIN, sheet),
        [`xl/${parts.styles}`]: xml("styleSheet", MAIN, stylesXml()),
        [`xl/${parts.sharedStrings}`]: xml("sst", MAIN, strings),
    };
    const zip = new JSZip();
    for (const [path, text] of Object.entries(files)) zip.file(path, text, { createFolders: false });
    return zip.generateAsync({ type: "uint8array", compression: "DEFLATE", compressionOptions: { level: 3 } });
}
