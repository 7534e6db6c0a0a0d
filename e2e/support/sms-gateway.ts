import { once } from "node:events";
import { createServer } from "node:http";

/** Stands where an operator's SMS gateway would, and remembers each number's last code. */
export class MockSmsGateway {
    isDown = false;
    private readonly codes = new Map<string, string>();
    private readonly server = createServer((request, response) => {
        const query = new URL(request.url ?? "", "http://gateway").searchParams;
        if (!this.isDown) this.codes.set((query.get("to") ?? "").slice(-10), query.get("code") ?? "");
        response.writeHead(this.isDown ? 500 : 200, { connection: "close" }).end();
    });

    /** Gives the server's settings for it. */
    async start() {
        await once(this.server.listen(0, "127.0.0.1"), "listening");
        const address = this.server.address();
        const port = typeof address === "object" ? address?.port : undefined;
        return { SHG_SMS_URL: `http://127.0.0.1:${port}/?to={to}&code={code}`, SHG_SMS_METHOD: "GET" };
    }

    codeFor(phone: string): string {
        const code = this.codes.get(phone.slice(-10));
        if (code === undefined) throw new Error(`No code was sent to ${phone}`);
        return code;
    }

    stop(): void {
        this.server.close();
    }
}
