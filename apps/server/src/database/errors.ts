/** The disk is full or the database is out of reach. The same request may succeed later. */
export class DatabaseUnavailable extends Error {
    constructor(cause: unknown) {
        super(`The database is unavailable: ${cause instanceof Error ? cause.message : String(cause)}`, { cause });
    }
}

export class StoreTooNew extends Error {
    constructor(unknownMigrations: string[]) {
        super(
            `This store was written by a newer version (it has ${unknownMigrations.join(", ")}). ` +
                "Upgrade shg-manager. Nothing was changed."
        );
    }
}
