import { ApiClient, type Outcome, unreachable } from "@shg/api";
import { Refusal } from "@shg/core";
import type { Ports } from "../ports";

export function clientOf({ fetch, clock }: Ports, serverAddress: string, token?: string): ApiClient {
    return new ApiClient({ fetch, schedule: (task, delayMs) => clock.schedule(task, delayMs), serverAddress, token });
}

export interface LinkStatus {
    offline: boolean;
    expired?: boolean;
    updateRequired?: boolean;
}

/** One user's line to one server. It stays silent while it has no token that the server takes. */
export class Link {
    constructor(
        private readonly ports: Ports,
        private readonly serverAddress: string,
        public token: string | undefined,
        private readonly report: (status: LinkStatus) => void
    ) {}

    async ask<Value>(request: (client: ApiClient) => Promise<Outcome<Value>>): Promise<Outcome<Value>> {
        const { token } = this;
        if (token === undefined) return { ok: false, kind: "signedOut", error: new Refusal("signed_out").body };
        const outcome = await request(clientOf(this.ports, this.serverAddress, token));
        // An answer to an older token says nothing about the present one.
        if (token !== this.token) return outcome;

        if (outcome.ok || outcome.kind === "refused") {
            this.report({ offline: false, updateRequired: false });
        } else if (outcome.kind === "signedOut") {
            this.token = undefined;
            this.report({ offline: false, expired: true });
        } else if (outcome.kind === "updateRequired") {
            this.report({ offline: false, updateRequired: true });
        } else {
            this.report({ offline: outcome.error.code === unreachable.error.code });
        }
        return outcome;
    }
}
