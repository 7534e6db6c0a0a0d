import type { Kysely } from "kysely";
import type { EngineName } from "../schema";
import { createBookTables } from "./0001-books";
import { createBookGuards } from "./0002-guards";
import { createSignInTables } from "./0003-sign-in";

/** Run in the order of their names, in one transaction. A released migration is never edited. */
export const migrations: Record<string, (db: Kysely<unknown>, engine: EngineName) => Promise<void>> = {
    "0001-books": createBookTables,
    "0002-guards": createBookGuards,
    "0003-sign-in": createSignInTables,
};
