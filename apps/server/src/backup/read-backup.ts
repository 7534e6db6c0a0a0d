import { createReadStream, existsSync } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { OperatorError } from "../config/operator-error";
import { migrations } from "../database/migrations";
import { BACKUP_VERSION, footerSchema, type Header, headerSchema, type Page, pageSchema } from "./format";

function damaged(file: string, reason: string): OperatorError {
    return new OperatorError(`${file} is not a whole backup (${reason}). Nothing was changed.`);
}

// Not readline, which also ends a line at U+2028, a character that JSON leaves unescaped in a note.
async function* jsonLinesOf(file: string): AsyncGenerator {
    const text = pipeline(createReadStream(file), createGunzip(), () => undefined).setEncoding("utf8");
    let rest = "";
    try {
        for await (const chunk of text) {
            const lines = String(chunk).split("\n");
            lines[0] = rest + lines[0];
            rest = lines.pop() ?? "";
            for (const line of lines) yield JSON.parse(line);
        }
    } catch (error) {
        throw damaged(file, error instanceof SyntaxError ? "a line is not JSON" : String(error));
    }
}

/** Refuses a backup from a newer version. */
export async function readHeader(file: string): Promise<Header> {
    if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
    const lines = jsonLinesOf(file);
    const header = headerSchema.safeParse((await lines.next()).value).data;
    await lines.return(undefined);
    if (!header) throw damaged(file, "it has no header");
    if (header.version > BACKUP_VERSION || header.migrations.some((name) => !(name in migrations))) {
        throw new OperatorError(`${file} was made by a newer version. Upgrade shg-manager. Nothing was changed.`);
    }
    return header;
}

/** Throws at the end if any of the file is missing or altered. */
export async function* readPages(file: string): AsyncGenerator<Page> {
    let rowCount = 0;
    let lastLine: unknown;
    for await (const line of jsonLinesOf(file)) {
        lastLine = line;
        const page = pageSchema.safeParse(line).data;
        rowCount += page?.rows.length ?? 0;
        if (page) yield page;
    }
    if (footerSchema.safeParse(lastLine).data?.rowCount !== rowCount) throw damaged(file, "rows are missing");
}
