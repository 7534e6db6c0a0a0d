import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { invalidField, Refusal } from "@shg/core";
import type { ConnectionError, FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";
import { DatabaseUnavailable } from "../database/errors";

const clientErrorSchema = z.object({ statusCode: z.int().min(400).max(499), message: z.string() });

function refusalFor(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    if (error instanceof DatabaseUnavailable) return new Refusal("unavailable");
    if (error instanceof z.ZodError) {
        const [issue] = error.issues;
        return invalidField(issue?.path.join(".") || "body", issue?.message ?? "not valid");
    }
    const clientError = clientErrorSchema.safeParse(error).data;
    if (!clientError) return new Refusal("internal");
    if (clientError.statusCode === 404) return new Refusal("not_found");
    if (clientError.statusCode === 413) return new Refusal("too_large");
    return new Refusal("invalid_request", {}, clientError.message);
}

/** Every failure, the framework's own included, leaves as `{ code, message }`. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { status, body } = refusalFor(error);
    if (status >= 500) request.log.error({ err: error }, body.message);
    if (body.retryAfterSeconds !== undefined) reply.header("retry-after", body.retryAfterSeconds);
    reply.status(status).send(body);
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
    sendError(new Refusal("not_found"), request, reply);
}

/** For bytes that never became a request. */
export function sendProtocolError({ code }: ConnectionError, socket: Socket): void {
    const isTooLarge = code === "HPE_HEADER_OVERFLOW";
    // A request that a weak signal cut short or stalled gets no refusal, which the phone would take as final.
    const isMalformed = code?.startsWith("HPE_") && code !== "HPE_INVALID_EOF_STATE";
    if (isMalformed && socket.writable) {
        const { status, body } = new Refusal(isTooLarge ? "too_large" : "invalid_request");
        const headers = "connection: close\r\ncontent-type: application/json";
        socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${JSON.stringify(body)}`);
    }
    socket.destroy();
}
