import { type Books, type CommandContext, judge, type Verdict } from "@shg/core";
import type { Command, Id } from "@shg/types";

/** The time of day is left out: it only stamps the records, and the server stamps them again. */
const questionOf = (command: Command, { actor, today }: CommandContext) => JSON.stringify([command, actor, today]);

/**
 * A command is judged while she fills it in, again when she saves it, and again when it is laid on the books. While
 * neither it nor the books change, the first verdict serves for all three.
 */
export class JudgedAhead {
    private last: { id: Id; books: Books; version: number; question: string; verdict: Verdict } | undefined;

    judgeAndKeep(books: Books, command: Command, context: CommandContext): Verdict {
        const verdict = this.judge(books, command, context);
        this.last = { id: command.id, books, version: books.version, question: questionOf(command, context), verdict };
        return verdict;
    }

    judge(books: Books, command: Command, context: CommandContext): Verdict {
        const { last } = this;
        const isSame =
            last?.id === command.id &&
            last.books === books &&
            last.version === books.version &&
            last.question === questionOf(command, context);
        return isSame ? last.verdict : judge(books, command, context);
    }
}
