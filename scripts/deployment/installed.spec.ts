import { spawnSync } from "node:child_process";
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseEnv } from "node:util";
import { afterAll, beforeAll, expect, it } from "vitest";
import { freePort, httpsClient } from "./testing/network";
import { installPackage, makeCertificate, startProgram } from "./testing/programs";

const folder = mkdtempSync(join(tmpdir(), "shg-installed-"));
// nginx's workers run as nobody, and keep large bodies here.
chmodSync(folder, 0o755);
const { cert, key } = makeCertificate(folder);
const phone = "+919000000001";
let command: string;

beforeAll(() => void (command = installPackage(folder)));
afterAll(() => rmSync(folder, { recursive: true }));

async function startInstalled(subcommand: string, env: Record<string, string | undefined>) {
    const printed = startProgram(command, [subcommand], folder, {
        ...env,
        PORT: "0",
        SHG_DATA_DIR: join(folder, "data"),
    });
    return { url: await printed(/running at (\S+)\n/), printed };
}

/** The example file, with only its ports, certificate and name changed. */
async function startNginx(upstreamUrl: string) {
    const [plain, secure] = [`127.0.0.1:${await freePort()}`, `127.0.0.1:${await freePort()}`];
    const site = readFileSync(join(folder, "node_modules/shg-manager/config/nginx.conf"), "utf8")
        .replace("127.0.0.1:8080", new URL(upstreamUrl).host)
        .replace("listen 80", `listen ${plain}`)
        .replace("listen 443", `listen ${secure}`)
        .replaceAll("/etc/letsencrypt/live/shg.example.org", folder)
        .replace("https://shg.example.org", `https://${secure}`);
    const temporaries = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map((use) => `${use}_temp_path ${use};`);
    const main = "daemon off; pid nginx.pid; error_log stderr notice; events {}";
    writeFileSync(join(folder, "nginx.conf"), `${main} http { access_log off; ${temporaries.join(" ")}\n${site} }`);
    await startProgram("nginx", ["-p", folder, "-c", "nginx.conf", "-e", "stderr"], folder)(/(start worker process) /);
    return { plainUrl: `http://${plain}`, secureUrl: `https://${secure}` };
}

it("serves the app, and the demo's books, over its own TLS", async () => {
    const { url, printed } = await startInstalled("demo", { SHG_TLS_CERT: cert, SHG_TLS_KEY: key });
    const send = httpsClient(url, cert);
    const page = await send("/");
    const script = await send(/<script[^>]* src="([^"]+)"/.exec(page.text)![1], undefined, {
        "accept-encoding": "br",
    });
    expect(script.headers).toMatchObject({
        "content-encoding": "br",
        "cache-control": expect.stringContaining("immutable"),
    });
    // The service worker lists every file that the app needs.
    const files = [...(await send("/service-worker.js")).text.matchAll(/url:"([^"]+)"/g)].map(([, file]) =>
        `/${file}`.replace("//", "/")
    );
    expect(files.filter((file) => file.endsWith(".ttf"))).not.toEqual([]);
    for (const file of files) expect([file, (await send(file)).status]).toEqual([file, 200]);

    await send("/auth/otp/request", { phone });
    const { token } = JSON.parse((await send("/auth/otp/verify", { phone, code: await printed(/: (\d{6})\n/) })).text);
    const groups = await send("/groups", undefined, { authorization: `Bearer ${token}` });
    expect(JSON.parse(groups.text).items).toHaveLength(1);
});

it("works behind nginx with the example files", async () => {
    const settings = parseEnv(readFileSync("config/shg-manager.env", "utf8"));
    const { url } = await startInstalled("serve", { ...settings, SHG_SIGN_IN_LIMIT: "1" });
    const { plainUrl, secureUrl } = await startNginx(url);
    const send = httpsClient(secureUrl, cert);

    const redirect = await fetch(`${plainUrl}/app/`, { redirect: "manual" });
    expect([redirect.status, redirect.headers.get("location")]).toEqual([308, `${secureUrl}/app/`]);
    expect(await send("/app/")).toMatchObject({
        status: 200,
        headers: { "strict-transport-security": "max-age=31536000" },
    });

    const requestFrom = (address: string) => send("/auth/otp/request", { phone }, { "x-forwarded-for": address });
    expect([(await requestFrom("192.0.2.1")).status, (await requestFrom("192.0.2.2")).status]).toEqual([200, 429]);
    const tooLarge = await send("/auth/otp/verify", { phone, code: "0".repeat(1_100_000) });
    expect([tooLarge.status, JSON.parse(tooLarge.text).code]).toEqual([413, "too_large"]);
});

it("holds the heap small before its libraries can grow it", () => {
    const printSpaces = `import v8 from "node:v8";
        process.on("exit", () => console.log(JSON.stringify(v8.getHeapSpaceStatistics())));`;
    // A bad setting ends it as soon as everything has loaded.
    const { stdout, stderr } = spawnSync(
        process.execPath,
        ["--import", `data:text/javascript,${printSpaces}`, command, "serve"],
        { env: { PORT: "none" }, encoding: "utf8" }
    );
    expect(stderr).toContain("PORT must be");
    const young = JSON.parse(stdout).find(({ space_name }) => space_name === "new_space");
    expect(young.space_size).toBeLessThan(8e6);
});
