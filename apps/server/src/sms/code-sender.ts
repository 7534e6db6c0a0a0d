import type { Language } from "@shg/types";

export interface CodeMessage {
    /** E.164. */
    phone: string;
    code: string;
    language: Language;
}

/** Rejects with `SmsFailure`. */
export type CodeSender = (message: CodeMessage) => Promise<void>;

/** Its message is safe to log: it holds no phone, code or password. */
export class SmsFailure extends Error {
    constructor(
        message: string,
        readonly mayHaveBeenSent = false
    ) {
        super(message);
    }
}

/** For a server without a gateway: whoever sits at its terminal passes the code on. */
export const printCode: CodeSender = ({ phone, code }) => {
    console.log(`Sign-in code for ${phone}: ${code}`);
    return Promise.resolve();
};
