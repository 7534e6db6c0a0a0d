import { parseServerAddress } from "@shg/api";
import type { Language } from "@shg/types";
import { removeCopies } from "../books/remove-copies";
import type { Device } from "../device";
import { rejected, type Result } from "../errors";
import { sessionChanged, userLeft } from "../state/session-slice";
import { names, ownerOf } from "../storage/names";
import { clientOf } from "../sync/link";
import { StoredSession } from "./stored-session";
import { type Account, Workspace } from "./workspace";

/** Who is signed in, to which server, in which language. */
export class Session {
    workspace: Workspace | undefined;
    private readonly stored: StoredSession;

    constructor(private readonly device: Device) {
        this.stored = new StoredSession(device);
    }

    async start(): Promise<void> {
        await this.stored.read();
        this.showSettings();
        const { account } = this.stored.settings;
        if (account) {
            const token = await this.stored.tokenOf(ownerOf(account.serverAddress, account.user.phone));
            await this.enter({ ...account, token });
        } else {
            this.device.store.dispatch(userLeft());
        }
    }

    async requestCode(phone: string): Promise<Result> {
        const { serverAddress, language } = this;
        if (serverAddress === "") return rejected("invalid_address");
        const outcome = await clientOf(this.device.ports, serverAddress).requestCode({ phone, language });
        return outcome.ok ? { ok: true } : { ok: false, error: outcome.error };
    }

    async verifyCode(phone: string, code: string): Promise<Result> {
        const { serverAddress, stored } = this;
        // A language that she has not chosen here must not replace the one on her record.
        const language = stored.settings.languageUnsent ? this.language : undefined;
        const outcome = await clientOf(this.device.ports, serverAddress).verifyCode({ phone, code, language });
        if (!outcome.ok) return { ok: false, error: outcome.error };

        const { user, token } = outcome.value;
        const owner = ownerOf(serverAddress, user.phone);
        await stored.keepToken(owner, token);
        // English is also what a new record says, so it does not displace the language that she signed in with.
        const kept = user.language === "en" ? this.language : user.language;
        await stored.change({
            account: { user, serverAddress },
            language: kept,
            languageUnsent: kept !== user.language,
        });
        this.showSettings();

        const { workspace } = this;
        if (workspace?.owner === owner) {
            workspace.account.user = user;
            workspace.link.token = token;
            workspace.dispatch(sessionChanged({ user, expired: false }));
            void workspace.syncNow();
        } else {
            this.leave();
            await removeCopies(this.device, (name) => !name.startsWith(names.copies(owner)));
            await this.enter({ user, serverAddress, token });
        }
        return { ok: true };
    }

    /** Her unsent entries stay on the phone for her alone. The books, which can be fetched again, do not. */
    async signOut(): Promise<void> {
        const { workspace } = this;
        if (!workspace) return;
        void workspace.link.ask((client) => client.signOut());
        this.leave();
        workspace.directory.setOpen(null);
        await Promise.all([
            this.stored.change({ account: undefined }),
            this.stored.forgetToken(),
            removeCopies(this.device, () => true),
        ]);
        this.showSettings();
    }

    async setLanguage(language: Language): Promise<void> {
        const stored = this.stored.change({ language, languageUnsent: true });
        this.showSettings();
        void this.workspace?.puller.wake();
        await stored;
    }

    /** Signs her out if it is another server. */
    async setServerAddress(text: string): Promise<Result> {
        const parsed = parseServerAddress(text, this.device.ports.allowsPlainHttp);
        if (!parsed.ok) return rejected(parsed.problem === "not_https" ? "insecure_address" : "invalid_address");
        if (parsed.value === this.serverAddress) return { ok: true };
        await this.signOut();
        await this.stored.change({ serverAddress: parsed.value });
        this.showSettings();
        return { ok: true };
    }

    private get serverAddress(): string {
        const { account, serverAddress } = this.stored.settings;
        const { defaultServerAddress } = this.device.ports;
        const parsedDefault = parseServerAddress(defaultServerAddress, true);
        return account?.serverAddress ?? serverAddress ?? (parsedDefault.ok ? parsedDefault.value : "");
    }

    private get language(): Language {
        return this.stored.settings.language ?? this.device.ports.deviceLanguage;
    }

    private showSettings(): void {
        this.device.store.dispatch(sessionChanged({ language: this.language, serverAddress: this.serverAddress }));
    }

    private async enter(account: Account): Promise<void> {
        const workspace = new Workspace(this.device, account, () => this.sendLanguage());
        this.workspace = workspace;
        await workspace.start();
        const expired = workspace.link.token === undefined;
        workspace.dispatch(sessionChanged({ phase: "signedIn", user: account.user, expired }));
    }

    private leave(): void {
        this.workspace?.close();
        this.workspace = undefined;
        this.device.store.dispatch(userLeft());
    }

    private async sendLanguage(): Promise<void> {
        const { language, workspace } = this;
        if (!this.stored.settings.languageUnsent) return;
        const outcome = await workspace?.link.ask((client) => client.editMe({ language }));
        if (outcome?.ok && language === this.language) await this.stored.change({ languageUnsent: false });
    }
}
