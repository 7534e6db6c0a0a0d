import { randomUUID } from "node:crypto";
import { invalidField } from "@shg/core";
import { headerNames, type Id, idSchema, namesOf, readRoutes, type Route, syncRoutes, writeRoutes } from "@shg/types";
import type { FastifyInstance } from "fastify";
import * as z from "zod";
import type { LedgerContext } from "../application/ledger-context";
import { readBooks } from "../application/ledger-reads";
import { changesOf, listGroups } from "../application/ledger-sync";
import { writeBooks } from "../application/ledger-writes";
import { registerRoute } from "./register-route";

/** The ledger checks the input itself, after her right to the group, so an outsider learns nothing from a 400. */
function unchecked(route: Route): Route {
    return { ...route, input: z.unknown(), reply: z.unknown() };
}

function idempotencyKey(header: unknown): Id {
    if (header === undefined) return randomUUID();
    const key = idSchema.safeParse(header);
    if (key.success) return key.data;
    throw invalidField("Idempotency-Key", "Expected a uuid");
}

/** Serves every row of the read, write and sync tables. A new row needs no code here. */
export function registerLedgerRoutes(app: FastifyInstance, ledger: LedgerContext): void {
    for (const name of namesOf(writeRoutes)) {
        registerRoute(app, unchecked(writeRoutes[name]), async (body, { user, params, headers }, response) => {
            const sentKey = headers[headerNames.idempotencyKey];
            const key = idempotencyKey(sentKey);
            const { reply, revision } = await writeBooks(ledger, user, { name, key, path: params, body });
            response.headers({ [headerNames.idempotencyKey]: sentKey ?? key, [headerNames.groupRevision]: revision });
            return reply;
        });
    }
    for (const name of namesOf(readRoutes)) {
        registerRoute(app, unchecked(readRoutes[name]), (query, { user, params }) =>
            readBooks(ledger, user, { name, path: params, query })
        );
    }
    registerRoute(app, syncRoutes.groups, ({ cursor }, { user }) => listGroups(ledger, user, cursor));
    registerRoute(app, unchecked(syncRoutes.changes), (query, { user, params }) =>
        changesOf(ledger, user, params, query)
    );
}
