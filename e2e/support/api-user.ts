import { randomInt, randomUUID } from "node:crypto";
import {
    type CommandBody,
    type CommandName,
    type CommandParams,
    headerNames,
    publicRoutes,
    type WriteReply,
    writeRoutes,
} from "@shg/types";
import type { Server } from "./server";

export function newPhone(): string {
    return `+919${randomInt(100_000_000, 999_999_999)}`;
}

/** Someone signed in over HTTP, as on a phone that the test does not look at. */
export class ApiUser {
    private token = "";

    private constructor(
        private readonly server: Server,
        readonly phone: string
    ) {}

    static async signIn(server: Server, phone: string): Promise<ApiUser> {
        const user = new ApiUser(server, phone);
        await user.expectOk("POST", publicRoutes.requestCode.path, { phone });
        user.token = (
            await user.expectOk("POST", publicRoutes.verifyCode.path, { phone, code: server.sms.codeFor(phone) })
        ).token;
        return user;
    }

    /** The reply as it is, for a request that should be refused. */
    request(method: string, path: string, body?: object): Promise<Response> {
        const headers = {
            authorization: `Bearer ${this.token}`,
            "content-type": "application/json",
            [headerNames.idempotencyKey]: randomUUID(),
        };
        return fetch(this.server.url + path, { method, headers, body: body && JSON.stringify(body) });
    }

    get(path: string) {
        return this.expectOk("GET", path);
    }

    write<Name extends CommandName>(
        name: Name,
        params: CommandParams<Name> & { groupId?: string },
        body: CommandBody<Name>
    ): Promise<WriteReply<Name>> {
        const { method, path } = writeRoutes[name];
        const values = new Map(Object.entries(params));
        return this.expectOk(
            method,
            path.replace(/:(\w+)/g, (_match, key: string) => String(values.get(key))),
            body
        );
    }

    private async expectOk(method: string, path: string, body?: object) {
        const response = await this.request(method, path, body);
        if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
        return response.json();
    }
}
