import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { webAppHeaders } from "./security-headers";

const LONGEST_FILE_PATH = 250;
const screenPath = /^(app(\/.*)?)?$/s;
const filePath = /^([\w@-][\w.@-]*\/)*[\w@-][\w.@-]*\.\w+$/;
const contentHash = /[.-][0-9a-f]{16,}[.@]/;

function fileFor(path: string): string | undefined {
    if (screenPath.test(path)) return "index.html";
    return path.length <= LONGEST_FILE_PATH && filePath.test(path) ? path : undefined;
}

/** Serves the web build's files, and its page at `/` and at every screen's path under `/app/`. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
    await app.register(fastifyStatic, {
        root: webDir,
        serve: false,
        preCompressed: true,
        cacheControl: false,
        acceptRanges: false,
        suppressWarning: true,
        setHeaders(reply, file) {
            const isHashed = contentHash.test(file.slice(webDir.length));
            reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
        },
    });
    const options = { config: { isPublic: true }, helmet: webAppHeaders, compress: false as const };
    app.get<{ Params: { "*": string } }>("/*", options, (request, reply) => {
        const file = fileFor(request.params["*"]);
        if (file === undefined) reply.callNotFound();
        else reply.sendFile(file);
    });
}
