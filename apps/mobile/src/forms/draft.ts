import type { Command, CommandName, Id } from "@shg/types";

/** A command as a screen writes it, before it has its id and group. */
export type Draft = { [Name in CommandName]: Omit<Command<Name>, "id" | "groupId"> }[CommandName];

/** A new group takes the command's id as its own. */
export function commandOf(draft: Draft, id: Id, openGroupId: Id | null): Command {
    return { ...draft, id, groupId: draft.name === "createGroup" ? id : (openGroupId ?? id) };
}

export function confirmedAsNew<Each extends Command>(command: Each): Each {
    return { ...command, body: { ...command.body, confirmDuplicate: true } };
}
