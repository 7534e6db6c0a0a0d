import { todayInIndia, type Viewer } from "@shg/core";
import type { User } from "@shg/types";
import type { Database } from "../database/schema";
import type { BooksCache } from "./books-cache";

export interface LedgerContext {
    db: Database;
    cache: BooksCache;
    clock: () => number;
}

export type Caller = Pick<User, "uid" | "phone">;

export function viewerOf({ clock }: LedgerContext, { uid, phone }: Caller): Viewer {
    return { uid, phone, today: todayInIndia(clock()) };
}
