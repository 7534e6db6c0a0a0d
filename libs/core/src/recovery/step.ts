import type { BookRecord, Command, CommandBody, CommandName, CommandParams } from "@shg/types";

/** A command before it has its id and group. */
export type Request = { [Name in CommandName]: Omit<Command<Name>, "id" | "groupId"> }[CommandName];

export function request<Name extends CommandName>(name: Name, body: CommandBody<Name>, params: CommandParams<Name>) {
    return { name, body, params };
}

/** One write to be made again. `id` is the lost record's own, so that it comes back once whoever resends it. */
export interface Step {
    id: string;
    request: Request;
    /** When it was first made. */
    at: string;
    records: BookRecord[];
}
