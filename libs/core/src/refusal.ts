import { type ErrorBody, errorCatalogue, type ErrorCode, type ErrorDetails } from "@shg/types";

export class Refusal extends Error {
    readonly status: number;
    readonly body: ErrorBody;

    constructor(code: ErrorCode, details: ErrorDetails = {}, message: string = errorCatalogue[code][1]) {
        super(message);
        this.status = errorCatalogue[code][0];
        this.body = { code, message, ...details };
    }
}

export function invalidField(field: string, problem: string): Refusal {
    return new Refusal("invalid_request", { field }, `${field}: ${problem}`);
}
