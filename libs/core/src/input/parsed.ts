export type InputProblem =
    | "empty"
    | "not_a_number"
    | "negative"
    | "zero"
    | "too_many_decimals"
    | "misplaced_comma"
    | "too_large"
    | "not_a_phone"
    | "not_a_date";

export type Parsed<Value> = { ok: true; value: Value } | { ok: false; problem: InputProblem };

export const understood = <Value>(value: Value): Parsed<Value> => ({ ok: true, value });
export const notUnderstood = (problem: InputProblem): Parsed<never> => ({ ok: false, problem });
