import * as z from "zod";

/*
 * A backup is gzipped JSON lines: a header, pages of rows, and a last line that counts them. It names no engine, so
 * it also moves a store between SQLite and PostgreSQL.
 */

export const BACKUP_FORMAT = "shg-manager-backup";
export const BACKUP_VERSION = 1;
export const BACKUP_EXTENSION = ".jsonl.gz";

export const headerSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.int(),
    createdAt: z.string(),
    /** The rows have the shape that these migrations gave the tables. */
    migrations: z.array(z.string()).min(1),
});
export type Header = z.infer<typeof headerSchema>;

const rowSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));

export const pageSchema = z.object({ table: z.string(), rows: z.array(rowSchema).min(1) });
export type Page = z.infer<typeof pageSchema>;

export const footerSchema = z.object({ rowCount: z.int() });

/** Told the number of rows done so far. */
export type RowProgress = (rowCount: number) => void;
