import { languageSchema, userSchema } from "@shg/types";
import * as z from "zod";
import type { Device } from "../device";
import { readJson, succeeds } from "../storage/attempts";
import { keys, type Owner } from "../storage/names";

const settingsSchema = z
    .object({
        /** With the server that knows her, which a later build's default may not be. */
        account: z.object({ user: userSchema, serverAddress: z.string() }),
        /** Only if she has set one. */
        serverAddress: z.string(),
        language: languageSchema,
        /** She chose the language here, and her record on the server does not say so yet. */
        languageUnsent: z.boolean(),
    })
    .partial();
export type Settings = z.infer<typeof settingsSchema>;

/** The token names its owner, so that it can never go to another server or serve another user. */
const secretSchema = z.object({ owner: z.string(), token: z.string() });

/** The settings and the token. Losing either costs a sign-in and nothing more. */
export class StoredSession {
    settings: Settings = {};

    constructor(private readonly device: Device) {}

    async read(): Promise<void> {
        const read = () => this.device.ports.storage.getItem(keys.session);
        this.settings = (await readJson(read, settingsSchema)) ?? {};
    }

    change(changes: Settings): Promise<boolean> {
        this.settings = { ...this.settings, ...changes };
        return this.inTurn(({ storage }) => storage.setItem(keys.session, JSON.stringify(this.settings)));
    }

    async tokenOf(owner: Owner): Promise<string | undefined> {
        const secret = await readJson(() => this.device.ports.tokens.read(), secretSchema);
        return secret?.owner === owner ? secret.token : undefined;
    }

    keepToken(owner: Owner, token: string): Promise<boolean> {
        return this.inTurn(({ tokens }) => tokens.write(JSON.stringify({ owner, token })));
    }

    forgetToken(): Promise<boolean> {
        return this.inTurn(({ tokens }) => tokens.clear());
    }

    private inTurn(task: (ports: Device["ports"]) => Promise<void>): Promise<boolean> {
        const { ports, turns } = this.device;
        return turns.settings.take(() => succeeds(() => task(ports)));
    }
}
