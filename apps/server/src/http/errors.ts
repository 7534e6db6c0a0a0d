import { type ErrorBody, errorBodySchema, errorCatalogue, type ErrorCode } from "@shg/types";
import type { FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";
import { DatabaseUnavailable } from "../database/errors";

const refusalSchema = z.object({ status: z.int(), body: errorBodySchema });
const clientErrorSchema = z.object({ statusCode: z.int().min(400).max(499), message: z.string() });

function catalogued(code: ErrorCode, details?: Partial<ErrorBody>) {
    const [status, message] = errorCatalogue[code];
    return { status, body: { code, message, ...details } };
}

function answerTo(error: unknown): { status: number; body: ErrorBody } {
    const refusal = refusalSchema.safeParse(error);
    if (refusal.success) return refusal.data;
    if (error instanceof z.ZodError) {
        const field = error.issues[0]?.path.join(".") || "body";
        return catalogued("invalid_request", { field, message: `${field}: ${error.issues[0]?.message}` });
    }
    if (error instanceof DatabaseUnavailable) return catalogued("unavailable");
    const clientError = clientErrorSchema.safeParse(error).data;
    if (!clientError) return catalogued("internal");
    if (clientError.statusCode === 404) return catalogued("not_found");
    if (clientError.statusCode === 413) return catalogued("too_large");
    return catalogued("invalid_request", { message: clientError.message });
}

/** Every failure, the framework's own included, leaves as `{ code, message }`. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { status, body } = answerTo(error);
    if (status >= 500) request.log.error({ err: error }, body.message);
    if (body.retryAfterSeconds !== undefined) reply.header("retry-after", body.retryAfterSeconds);
    reply.status(status).send(body);
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
    sendError(catalogued("not_found"), request, reply);
}
