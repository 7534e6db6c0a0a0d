import {
    type BookRecord,
    type Command,
    type CommandBody,
    type CommandName,
    type CommandParams,
    type ErrorBody,
    type Id,
    writeRoutes,
} from "@shg/types";
import { checkNoNegativeDay } from "../accounts/negative-days";
import { accountCommands } from "../accounts/commands";
import { activityCommands } from "../activities/commands";
import type { Books } from "../books/books";
import { creatorIdOf, groupCommands } from "../group/commands";
import { checkOpeningFigures } from "../group/opening";
import { loanCommands } from "../loans/commands";
import { checkLoansNotOverpaid } from "../loans/overpayment";
import { meetingCommands } from "../meetings/commands";
import { checkPhonesUnique } from "../members/change-member";
import { memberCommands } from "../members/commands";
import { mistakeCommands } from "../mistakes/commands";
import { checkNoDuplicates } from "../mistakes/duplicates";
import { Refusal } from "../refusal";
import { savingsCommands } from "../savings/commands";
import { checkMonthlyCap } from "../savings/monthly-cap";
import { checkSharesWithinSurplus } from "../savings/profit-share";
import { type CommandContext, Draft, type Handlers } from "./draft";
import { validated } from "./validate";

export type Verdict = { ok: true; records: BookRecord[]; resultId: Id } | { ok: false; error: ErrorBody };

const handlers: Handlers = {
    ...groupCommands,
    ...memberCommands,
    ...savingsCommands,
    ...accountCommands,
    ...loanCommands,
    ...meetingCommands,
    ...activityCommands,
    ...mistakeCommands,
};

function authorOf(books: Books, command: Command, { actor }: CommandContext): Id {
    if (command.name === "createGroup") {
        if (books.hasGroup) throw new Refusal("id_taken");
        return creatorIdOf(command.groupId);
    }
    const member = books.activeMemberWithPhone(actor.phone);
    if (member?.role !== "officer") throw new Refusal("forbidden");
    return member.id;
}

/** The id of the record or batch that the command creates, if it creates one. */
export function newIdOf(command: Command): Id {
    if (command.name === "createGroup") return command.groupId;
    return ("id" in command.body ? command.body.id : undefined) ?? command.id;
}

function handle<Name extends CommandName>(
    draft: Draft,
    { name, body, params }: { name: Name; body: CommandBody<Name>; params: CommandParams<Name> }
): Id {
    return handlers[name](draft, body, params);
}

function withValidBody<Valid extends Command>(command: Valid): Valid {
    return { ...command, body: validated(writeRoutes[command.name].input, command.body) };
}

/**
 * Runs a command against the books and takes it back again. `inspect` sees the books as an accepted command would
 * leave them. Throws a `Refusal`.
 */
export function tryCommand<Seen>(
    books: Books,
    unchecked: Command,
    context: CommandContext,
    inspect: (draft: Draft, resultId: Id) => Seen
): Seen {
    const authorId = authorOf(books, unchecked, context);
    const command = withValidBody(unchecked);
    const newId = newIdOf(command);
    if (books.record(newId) || books.entriesOfBatch(newId).length > 0) throw new Refusal("id_taken");
    const { version } = books;
    const draft = new Draft(books, context, authorId, newId);
    try {
        const resultId = handle(draft, command);
        checkOpeningFigures(draft);
        checkMonthlyCap(draft);
        // Before the rest: a second copy of a loan or a member should be called that, not short of cash or a taken phone.
        if (!("confirmDuplicate" in command.body && command.body.confirmDuplicate)) checkNoDuplicates(draft);
        checkPhonesUnique(draft);
        checkLoansNotOverpaid(draft);
        checkSharesWithinSurplus(draft);
        checkNoNegativeDay(draft);
        return inspect(draft, resultId);
    } finally {
        draft.rollBack();
        books.version = version;
    }
}

/** The one gate for every write, on the phone, the server and the fake alike. Leaves the books as it found them. */
export function judge(books: Books, command: Command, context: CommandContext): Verdict {
    try {
        return tryCommand(books, command, context, ({ records }, resultId) => ({ ok: true, records, resultId }));
    } catch (error) {
        if (error instanceof Refusal) return { ok: false, error: error.body };
        throw error;
    }
}
