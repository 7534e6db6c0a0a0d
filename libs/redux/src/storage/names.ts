import type { Id } from "@shg/types";
import { v5 } from "uuid";

/**
 * One user of one server. It goes by her phone and not her uid, which a server restored from a backup may have
 * forgotten.
 */
export type Owner = string;

export function ownerOf(serverAddress: string, phone: string): Owner {
    return v5(`${serverAddress} ${phone}`, v5.URL);
}

/** In the key/value storage, which is small and kept for the queue. */
export const keys = {
    session: "shg.session",
    groups: (owner: Owner) => `shg.groups.${owner}`,
    /** redux-persist puts `persist:` before these. */
    queue: (owner: Owner) => `queue.${owner}`,
    recentQueue: (owner: Owner) => `queue.${owner}.recent`,
};

/** In the book storage. Whatever begins with `copy.` is removed when its user signs out. */
export const names = {
    allCopies: "copy.",
    copies: (owner: Owner) => `copy.${owner}.`,
    groupCopies: (owner: Owner, groupId: Id) => `copy.${owner}.${groupId}.`,
    segments: (owner: Owner, groupId: Id) => `copy.${owner}.${groupId}.books.`,
    remembered: (owner: Owner, groupId: Id) => `copy.${owner}.${groupId}.remembered`,
    spareOf: (queueKey: string) => `${queueKey}.spare`,
    damagedOf: (queueKey: string, at: number) => `${queueKey}.damaged.${at}`,
    stranded: (owner: Owner, groupId: Id) => `stranded.${owner}.${groupId}.`,
};
