import type { ErrorBody } from "@shg/types";

/** What the phone itself can say went wrong. The app translates these by code, like the server's refusals. */
const messages = {
    storage_failed: "It could not be stored on this phone",
    queue_full: "Too many entries are waiting to be sent",
    lost_by_server: "The server accepted this, but no longer has it",
    invalid_address: "That is not a server's address",
    insecure_address: "The address must begin with https://",
} as const;

type PhoneErrorCode = keyof typeof messages;

export type Rejected = { ok: false; error: ErrorBody };
export type Result = { ok: true } | Rejected;

export function phoneError(code: PhoneErrorCode): ErrorBody {
    return { code, message: messages[code] };
}

export function rejected(code: PhoneErrorCode): Rejected {
    return { ok: false, error: phoneError(code) };
}
