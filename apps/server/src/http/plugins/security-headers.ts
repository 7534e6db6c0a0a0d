import helmet, { type FastifyHelmetOptions } from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

const self = "'self'";
const none = "'none'";

/** The headers that only govern a page are left off API replies: phones poll, and pay by the byte. */
function pageHeaders(isOn: boolean) {
    return {
        crossOriginOpenerPolicy: isOn,
        crossOriginResourcePolicy: isOn,
        originAgentCluster: isOn,
        referrerPolicy: isOn,
        xDnsPrefetchControl: isOn,
        xDownloadOptions: isOn,
        xFrameOptions: isOn,
        xPermittedCrossDomainPolicies: isOn,
        xXssProtection: isOn,
    };
}

export const webAppHeaders = {
    ...pageHeaders(true),
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: [self],
            baseUri: [self],
            formAction: [self],
            frameAncestors: [self],
            objectSrc: [none],
            scriptSrc: [self],
            // react-native-web writes styles inline; a printed report inherits this policy and inlines its fonts.
            styleSrc: [self, "'unsafe-inline'"],
            fontSrc: [self, "data:"],
            imgSrc: [self, "data:", "blob:"],
        },
    },
} satisfies FastifyHelmetOptions;

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
    await app.register(helmet, {
        ...pageHeaders(false),
        contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: [none], frameAncestors: [none] } },
        // The operator's other hosts under the same name are not ours to bind to HTTPS.
        strictTransportSecurity: { includeSubDomains: false },
    });
    app.addHook("onRequest", (_request, reply, done) => {
        reply.header("cache-control", "no-store");
        done();
    });
}
