import { Books, type CommandContext } from "@shg/core";
import type { BookRecord, Command, ErrorBody, Id } from "@shg/types";
import { JudgedAhead } from "./judged-ahead";
import type { QueuedItem } from "./queued-item";

/** A refused command keeps the records from when it last passed, if it has since the app started. */
export type Verdict =
    | { is: "applied"; records: BookRecord[] }
    | { is: "refused"; records: BookRecord[]; error: ErrorBody }
    | { is: "arrived"; records: BookRecord[] };

interface Layer {
    command: Command;
    undo?: () => void;
}

/** The server's last known books of one group, with queued commands applied on top. */
export class Overlay {
    readonly ahead = new JudgedAhead();
    private layers: Layer[] = [];
    private verdicts = new Map<Id, Verdict>();

    constructor(
        public books: Books,
        private readonly contextNow: () => CommandContext
    ) {}

    /** The latest verdict on a command. It outlasts the command's failure, until `keepOnly` drops it. */
    verdictOn(id: Id): Verdict | undefined {
        return this.verdicts.get(id);
    }

    /** Judges only from the first item that differs from last time, and gives that item's place. */
    lay(items: readonly QueuedItem[]): number {
        let kept = 0;
        while (kept < this.layers.length && this.layers[kept]?.command === items[kept]?.command) kept++;
        this.liftTo(kept);
        let context: CommandContext | undefined;
        for (const item of items.slice(kept)) {
            const verdict = this.judgeItem(item, (context ??= this.contextNow()));
            this.verdicts.set(item.command.id, verdict);
            const undo = verdict.is === "applied" ? this.books.apply(verdict.records) : undefined;
            this.layers.push({ command: item.command, undo });
        }
        return kept;
    }

    /** Leaves only what the server has confirmed in the books, until the next `lay`. */
    lift(): Books {
        this.liftTo(0);
        return this.books;
    }

    /** Takes out layers that changed nothing, without judging the ones above them again. */
    keepOnly(items: readonly QueuedItem[]): void {
        if (this.verdicts.size === 0) return;
        const ids = new Set(items.map((item) => item.command.id));
        this.layers = this.layers.filter((layer) => layer.undo !== undefined || ids.has(layer.command.id));
        for (const id of this.verdicts.keys()) if (!ids.has(id)) this.verdicts.delete(id);
    }

    replaceBooks(records: BookRecord[]): void {
        this.layers = [];
        this.books = new Books(records);
    }

    private liftTo(count: number): void {
        while (this.layers.length > count) this.layers.pop()?.undo?.();
    }

    private judgeItem({ command, createdId, queuedAt }: QueuedItem, context: CommandContext): Verdict {
        if (createdId !== undefined && this.books.record(createdId)) return { is: "arrived", records: [] };
        const judged = this.ahead.judge(this.books, command, { ...context, now: queuedAt });
        if (judged.ok) return { is: "applied", records: judged.records };
        if (judged.error.code === "id_taken") return { is: "arrived", records: [] };
        return { is: "refused", error: judged.error, records: this.verdicts.get(command.id)?.records ?? [] };
    }
}
