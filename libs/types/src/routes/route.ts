import * as z from "zod";

/**
 * A path names its group with `:groupId`, or one of the group's records with `:id`, from which the server finds the
 * group.
 */
export type PathParams<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
    ? Record<Name, string> & PathParams<Rest>
    : Path extends `${string}:${infer Name}`
      ? Record<Name, string>
      : unknown;

/** `input` is the body of a write and the query of a read. */
export interface Route<
    Path extends string = string,
    Input extends z.ZodType = z.ZodType,
    Reply extends z.ZodType = z.ZodType,
> {
    method: "GET" | "POST" | "PATCH";
    path: Path;
    summary: string;
    input: Input;
    reply: Reply;
}

function routeMaker(method: Route["method"]) {
    return <Path extends string, Input extends z.ZodType, Reply extends z.ZodType>(
        path: Path,
        summary: string,
        input: Input,
        reply: Reply
    ): Route<Path, Input, Reply> => ({ method, path, summary, input, reply });
}

export const get = routeMaker("GET");
export const post = routeMaker("POST");
export const patch = routeMaker("PATCH");

export const nothing = z.object({});

export function pageOf<Item extends z.ZodType>(item: Item) {
    return z.object({ items: z.array(item), next: z.string().nullable() });
}

export function namesOf<Name extends string>(table: Record<Name, Route>): Name[] {
    return Object.keys(table).filter((name): name is Name => name in table);
}
