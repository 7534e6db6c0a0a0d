import { normalizeIP } from "@fastify/rate-limit";
import { publicRoutes, userRoutes } from "@shg/types";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { endSession } from "../application/sign-in/sessions";
import { requestCode, type SignInDependencies, verifyCode } from "../application/sign-in/sign-in";
import { editUser } from "../application/sign-in/users";
import { tokenOf } from "./plugins/bearer";
import { registerRoute } from "./register-route";

const done = { ok: true } as const;
const open = { config: { isPublic: true } };

/** An IPv6 subscriber holds a whole /64, which therefore counts as one address. */
function addressOf(request: FastifyRequest): string {
    return normalizeIP(request.ip);
}

export function registerSignInRoutes(app: FastifyInstance, signIn: SignInDependencies): void {
    registerRoute(
        app,
        publicRoutes.requestCode,
        (body, request) => requestCode(signIn, { ...body, address: addressOf(request) }).then(() => done),
        open
    );
    registerRoute(
        app,
        publicRoutes.verifyCode,
        (body, request) => verifyCode(signIn, { ...body, address: addressOf(request) }),
        open
    );
    registerRoute(app, userRoutes.signOut, (_body, request) =>
        endSession(signIn.db, tokenOf(request)).then(() => done)
    );
    registerRoute(app, userRoutes.me, (_query, request) => Promise.resolve(request.user));
    registerRoute(app, userRoutes.editMe, (changes, request) => editUser(signIn.db, request.user.uid, changes));
}
