import { alreadyRecordedOf, formatRupees, nameBehind, payersOf } from "@shg/core";
import { type OutboxItem, useAppStore, useBooks } from "@shg/redux";
import { formatDate, type Translate } from "@shg/translations";
import type { ErrorBody } from "@shg/types";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { FailureReason } from "./FailureReason";

const MOST_NAMED = 4;

function listOf(t: Translate, items: string[]): string {
    const named = items.slice(0, MOST_NAMED).join(", ");
    return items.length > MOST_NAMED
        ? t("sync.collision.andMore", { named, number: items.length - MOST_NAMED })
        : named;
}

function useRestOf({ command }: OutboxItem) {
    const app = useAppStore();
    return useBooks(() => app.withoutCollisions(command), [app, command]);
}

/** Two officers entered one meeting: who was first, with whose payments, and whose are still missing. */
export function CollisionNotice({ item, error }: { item: OutboxItem; error: ErrorBody }) {
    const { t } = useTranslation();
    const rest = useRestOf(item);
    const { recorded, authors, missing } = useBooks(
        (books) => {
            const entries = alreadyRecordedOf(books, error);
            const stamps = entries.map(
                ({ authorId, date }) => `${books.members.get(authorId)?.name ?? ""} (${formatDate(t, date)})`
            );
            return {
                recorded: entries.map((entry) => `${nameBehind(books, entry)} ${formatRupees(entry.amount)}`),
                authors: [...new Set(stamps)],
                missing: rest ? payersOf(books, rest) : [],
            };
        },
        [t, error, rest]
    );
    if (recorded.length === 0) return <FailureReason item={item} error={error} isOpenGroup />;
    const outcome = rest ? t("sync.collision.missing", { names: listOf(t, missing) }) : t("sync.collision.noneMissing");
    return (
        <Notice tone="warning" title={t("sync.collision.title", { names: authors.join(", ") })}>
            {`${listOf(t, recorded)}\n${outcome}`}
        </Notice>
    );
}

/** Saves what is missing, or with nothing missing lets her copy go. `onPress` is told what to say afterwards. */
export function SaveTheRest({ item, onPress }: { item: OutboxItem; onPress: (doneText: string) => void }) {
    const { t } = useTranslation();
    const rest = useRestOf(item);
    return (
        <Button
            icon="playlist-check"
            label={t(rest ? "sync.saveTheRest" : "common.duplicate.sameRecord")}
            onPress={() => onPress(t(rest ? "common.saved" : "common.duplicate.notRecorded"))}
        />
    );
}
