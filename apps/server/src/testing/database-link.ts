import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** A relay in front of the test's own PostgreSQL, which a test can cut like a cable. */
export async function linkTo(databaseUrl: string) {
    const target = new URL(databaseUrl);
    const sockets = new Set<Socket>();
    let state: "up" | "down" | "down after the next commit" = "up";

    function cut(): void {
        state = "down";
        for (const socket of sockets) socket.destroy();
    }
    const relay = createServer((client) => {
        const database = connect(Number(target.port || 5432), target.hostname);
        for (const socket of [client, database]) {
            sockets.add(socket.setNoDelay().on("error", () => undefined));
            socket.on("close", () => [client, database].forEach((end) => sockets.delete(end.destroy())));
        }
        database.on("data", (answer) => {
            if (state === "down after the next commit" && answer.includes("COMMIT")) cut();
            else client.write(answer);
        });
        client.pipe(database);
        if (state === "down") cut();
    }).listen(0, "127.0.0.1");
    await once(relay, "listening");

    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- a TCP listener's address is never a string
    const { port } = relay.address() as AddressInfo;
    return {
        url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
        cut,
        loseNextCommitAnswer: () => void (state = "down after the next commit"),
        mend: () => void (state = "up"),
        close: () => void relay.close(),
    };
}
