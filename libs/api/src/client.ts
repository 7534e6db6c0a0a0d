import {
    type Changes,
    type Command,
    type GroupReply,
    headerNames,
    type Id,
    publicRoutes,
    type Route,
    syncRoutes,
    userRoutes,
    writeRoutes,
} from "@shg/types";
import type * as z from "zod";
import { type Outcome, unreachable } from "./outcome";
import { type Connection, request, type RequestParts } from "./request";

interface Acknowledgement {
    /** A revision of the group that holds the write. */
    revision: number;
    reply: object;
}

/** A page of the first download is some tens of kilobytes, which takes a while on one bar of signal. */
const DOWNLOAD_TIMEOUT_MS = 90_000;

export class ApiClient {
    constructor(private readonly connection: Connection) {}

    /** Any route of the table. A reply of the wrong shape counts as none. */
    async call<Reply extends z.ZodType>(
        route: Route<string, z.ZodType, Reply>,
        parts: RequestParts = {}
    ): Promise<Outcome<z.output<Reply>>> {
        const outcome = await request(this.connection, route, parts);
        if (!outcome.ok) return outcome;
        const parsed = route.reply.safeParse(outcome.value.body);
        return parsed.success ? { ok: true, value: parsed.data } : unreachable;
    }

    requestCode(input: z.input<typeof publicRoutes.requestCode.input>) {
        return this.call(publicRoutes.requestCode, { input });
    }

    verifyCode(input: z.input<typeof publicRoutes.verifyCode.input>) {
        return this.call(publicRoutes.verifyCode, { input });
    }

    editMe(input: z.input<typeof userRoutes.editMe.input>) {
        return this.call(userRoutes.editMe, { input });
    }

    signOut() {
        return this.call(userRoutes.signOut);
    }

    async groups(): Promise<Outcome<GroupReply[]>> {
        const groups: GroupReply[] = [];
        let cursor: string | undefined;
        do {
            const page = await this.call(syncRoutes.groups, { input: { cursor } });
            if (!page.ok) return page;
            groups.push(...page.value.items);
            cursor = page.value.next ?? undefined;
        } while (cursor !== undefined);
        return { ok: true, value: groups };
    }

    /** `patient` is for an answer that may be a full page. */
    changes(groupId: Id, input: { since: number; mark?: string }, patient = false): Promise<Outcome<Changes>> {
        const timeoutMs = patient ? DOWNLOAD_TIMEOUT_MS : undefined;
        return this.call(syncRoutes.changes, { params: { groupId }, input, timeoutMs });
    }

    /** Succeeds only on an acknowledgement that names this very command, which a captive portal's 200 cannot. */
    async send(command: Command): Promise<Outcome<Acknowledgement>> {
        const outcome = await request(this.connection, writeRoutes[command.name], {
            params: { ...command.params, groupId: command.groupId },
            input: command.name === "createGroup" ? { ...command.body, id: command.groupId } : command.body,
            headers: { [headerNames.idempotencyKey]: command.id },
        });
        if (!outcome.ok) return outcome;
        const { body, headers } = outcome.value;
        const revision = headers.get(headerNames.groupRevision) ?? "";
        const echoesKey = headers.get(headerNames.idempotencyKey)?.toLowerCase() === command.id.toLowerCase();
        if (!echoesKey || !/^\d+$/.test(revision) || typeof body !== "object" || body === null) return unreachable;
        return { ok: true, value: { revision: Number(revision), reply: body } };
    }
}
