import type { ServerSettings } from "./server";

/** The server that sent the page, which itself decides whether to speak plain HTTP. */
export const server: ServerSettings = { defaultAddress: location.origin, canChange: false, allowsPlainHttp: true };
