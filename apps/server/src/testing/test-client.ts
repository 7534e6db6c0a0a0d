import type { User } from "@shg/types";

interface Answer {
    status: number;
    headers: Headers;
    text: string;
    body: ReturnType<typeof JSON.parse>;
}

let phonesGiven = 0;

export function newPhone(): string {
    return `+9198${String(76_000_000 + ++phonesGiven)}`;
}

/** Plain HTTP as one caller. `get`, `post` and `patch` give the body, and throw on a refusal. */
export class TestClient {
    constructor(
        readonly url: string,
        readonly token?: string
    ) {}

    async sendText(method: string, path: string, body?: string, headers: Record<string, string> = {}): Promise<Answer> {
        const response = await fetch(this.url + path, {
            method,
            body,
            headers: {
                ...(this.token && { authorization: `Bearer ${this.token}` }),
                ...(body !== undefined && { "content-type": "application/json" }),
                ...headers,
            },
        });
        const text = await response.text();
        return { status: response.status, headers: response.headers, text, body: JSON.parse(text) };
    }

    send(method: string, path: string, body?: unknown, key?: string): Promise<Answer> {
        return this.sendText(method, path, JSON.stringify(body), key ? { "idempotency-key": key } : {});
    }

    get(path: string) {
        return this.accepted("GET", path);
    }

    post(path: string, body: unknown, key?: string) {
        return this.accepted("POST", path, body, key);
    }

    patch(path: string, body: unknown, key?: string) {
        return this.accepted("PATCH", path, body, key);
    }

    private async accepted(method: string, path: string, body?: unknown, key?: string) {
        const answer = await this.send(method, path, body, key);
        if (answer.status !== 200) throw new Error(`${method} ${path} answered ${answer.status} ${answer.text}`);
        return answer.body;
    }
}

export class SignedInClient extends TestClient {
    constructor(
        url: string,
        override readonly token: string,
        readonly user: User
    ) {
        super(url, token);
    }

    /** The same session, on another process. */
    at(url: string): SignedInClient {
        return new SignedInClient(url, this.token, this.user);
    }
}

export async function signInAt(
    url: string,
    phone: string,
    codeSentTo: (phone: string) => string | undefined | Promise<string>
): Promise<SignedInClient> {
    const nobody = new TestClient(url);
    await nobody.post("/auth/otp/request", { phone });
    const { token, user } = await nobody.post("/auth/otp/verify", { phone, code: await codeSentTo(phone) });
    return new SignedInClient(url, token, user);
}
