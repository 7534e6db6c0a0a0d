export * from "./client";
export { type Failure, type Outcome, unreachable } from "./outcome";
export { REQUEST_TIMEOUT_MS } from "./request";
export * from "./server-address";
export * from "./transport";
