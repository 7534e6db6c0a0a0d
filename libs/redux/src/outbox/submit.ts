import { Books, type CommandContext, judge, newIdOf, Refusal } from "@shg/core";
import type { BookRecord, Command, Id } from "@shg/types";
import { type Rejected, rejected } from "../errors";
import type { Workspace } from "../session/workspace";
import type { QueuedItem } from "./queued-item";
import { sharedSubjectOf } from "./subject";

export type Judgement = { ok: true; records: BookRecord[]; resultId: Id } | Rejected;
export type Submitted = { ok: true; resultId: Id } | Rejected;

export function refused(code: ConstructorParameters<typeof Refusal>[0]): Rejected {
    return { ok: false, error: new Refusal(code).body };
}

/** The books that a command is judged against, if they are at hand. */
export function booksFor(workspace: Workspace, command: Command): Books | undefined {
    const { open } = workspace;
    if (open?.id === command.groupId && open.books.hasGroup) return open.books;
    return command.name === "createGroup" ? new Books() : undefined;
}

/** What is judged and sent now must be what would be after a restart, whatever the form does next. */
const copyOf = (command: Command): Command => JSON.parse(JSON.stringify(command));

function judgeOnce({ open }: Workspace, books: Books, command: Command, context: CommandContext): Judgement {
    return open ? open.overlay.ahead.judgeAndKeep(books, command, context) : judge(books, command, context);
}

export function preview(workspace: Workspace, command: Command): Judgement {
    const books = booksFor(workspace, command);
    return books ? judgeOnce(workspace, books, copyOf(command), workspace.judgeContext()) : refused("not_found");
}

export function itemFor(books: Books, command: Command, judged: Judgement & { ok: true }, now: string): QueuedItem {
    const isNewGroup = command.name === "createGroup";
    return {
        command,
        queuedAt: now,
        subject: isNewGroup ? command.body.name : sharedSubjectOf(books, judged.records),
        groupName: isNewGroup ? command.body.name : books.group.name,
        resultId: judged.resultId,
        createdId: judged.records.find((record) => !books.record(record.id))?.id,
    };
}

/** Judges the command by the server's rules, stores it, and only then says that it is saved. */
export function submit(workspace: Workspace, given: Command): Promise<Submitted> {
    const command = copyOf(given);
    const json = JSON.stringify(command);

    // In turns: two entries judged at once could both spend the same money.
    return workspace.officerTurns.take(async () => {
        const { queue, saved } = workspace;
        if (!queue.isRead) await queue.catchUp();
        if (!queue.isRead) return rejected("storage_failed");

        const queued = queue.find(command.id);
        const earlier = saved.get(command.id) ?? (queued && { ...queued, json: JSON.stringify(queued.command) });
        if (earlier) return earlier.json === json ? { ok: true, resultId: earlier.resultId } : refused("key_reused");

        const books = booksFor(workspace, command);
        if (!books) return refused("not_found");
        const context = workspace.judgeContext();
        const judged = judgeOnce(workspace, books, command, context);
        if (!judged.ok) return judged.error.code === "id_taken" ? { ok: true, resultId: newIdOf(command) } : judged;

        if (judged.records.length > 0) {
            const item = itemFor(books, command, judged, context.now);
            const stored = await queue.commit((items) => [...items, item]);
            if (!stored.ok) {
                workspace.sender.nudge();
                return stored;
            }
            saved.set(command.id, { json, resultId: judged.resultId });
        }
        return { ok: true, resultId: judged.resultId };
    });
}
