import type { Database } from "./schema";

/** Every query of `read` sees the store as it stood at one moment, and no writer waits. */
export function inSnapshot<Result>(db: Database, read: (snapshot: Database) => Promise<Result>): Promise<Result> {
    return db.transaction().setAccessMode("read only").setIsolationLevel("repeatable read").execute(read);
}
