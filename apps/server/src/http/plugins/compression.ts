import compress from "@fastify/compress";
import type { FastifyInstance } from "fastify";

/** Light gzip: most of the saving on a slow signal, for little of the server's time. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
    await app.register(compress, {
        encodings: ["gzip"],
        threshold: 1024,
        zlibOptions: { level: 3 },
        globalDecompression: false,
    });
}
