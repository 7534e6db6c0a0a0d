import type * as z from "zod";

/** For work whose failure the caller can live with. */
export async function succeeds(task: () => Promise<unknown>): Promise<boolean> {
    try {
        await task();
        return true;
    } catch {
        return false;
    }
}

const READ_ATTEMPTS = 3;

/** Undefined if there is no such value, or it cannot be read or understood. */
export async function readJson<Schema extends z.ZodType>(
    read: () => Promise<string | null>,
    schema: Schema
): Promise<z.output<Schema> | undefined> {
    for (let attempt = 1; attempt <= READ_ATTEMPTS; attempt++) {
        try {
            return schema.safeParse(JSON.parse((await read()) ?? "null")).data;
        } catch {
            continue;
        }
    }
    return undefined;
}
