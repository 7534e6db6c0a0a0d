import type { Command, CommandName, Id } from "@shg/types";

/** Through JSON, as a real command travels: fields that are undefined do not arrive. */
export function commandOf(id: Id, name: CommandName, groupId: Id, body: unknown, params: object): Command {
    return JSON.parse(JSON.stringify({ id, name, groupId, params, body }));
}
