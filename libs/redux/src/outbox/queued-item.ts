import { bookRecordSchema, type Command, errorBodySchema, writeRoutes } from "@shg/types";
import * as z from "zod";

const commandShape = z.object({
    id: z.string(),
    name: z.string().refine((name) => name in writeRoutes),
    groupId: z.string(),
    params: z.object({}),
    body: z.object({}),
});

export const queuedItemSchema = z.object({
    // Checked but never rewritten: one whose reply was lost must be sent again exactly as it was.
    command: z.custom<Command>((value) => commandShape.safeParse(value).success),
    queuedAt: z.string(),
    subject: z.string(),
    groupName: z.string(),
    resultId: z.string(),
    /** A record that the command creates, if any. Once the books hold it, the command has arrived. */
    createdId: z.string().optional(),
    /** From the server's acknowledgement. The item stays until the stored books hold that revision. */
    acknowledgedAt: z.int().optional(),
    failure: errorBodySchema.optional(),
    /** What a failed command would have made, kept so that lists can still show it. */
    records: z.array(bookRecordSchema).optional(),
});

export type QueuedItem = z.infer<typeof queuedItemSchema>;
export type QueueChange = (items: readonly QueuedItem[]) => readonly QueuedItem[];

export function isAcknowledged(item: QueuedItem): boolean {
    return item.acknowledgedAt !== undefined;
}

export function changing(id: string, changes: Partial<QueuedItem>): QueueChange {
    return (items) => items.map((item) => (item.command.id === id ? { ...item, ...changes } : item));
}

export function removing(ids: readonly string[]): QueueChange {
    const removed = new Set(ids);
    return (items) => items.filter((item) => !removed.has(item.command.id));
}

/** A change to `undefined` takes the field out. */
export function withBody(command: Command, changes: object): Command {
    return JSON.parse(JSON.stringify({ ...command, body: { ...command.body, ...changes } }));
}
