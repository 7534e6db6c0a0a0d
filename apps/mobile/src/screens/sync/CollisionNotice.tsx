import { alreadyRecordedOf, formatRupees, nameBehind, payersOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { authorName, formatDate, type Translate } from "@shg/translations";
import type { Command } from "@shg/types";
import { Notice } from "../../components/Notice";
import { useTranslation } from "../../i18n";
import type { Failure } from "./failure";
import { FailureReason } from "./FailureReason";

const MOST_NAMED = 4;

function listOf(t: Translate, items: string[]): string {
    const named = items.slice(0, MOST_NAMED).join(", ");
    return items.length > MOST_NAMED
        ? t("sync.collision.andMore", { named, number: items.length - MOST_NAMED })
        : named;
}

/** Two officers entered one meeting: who was first, with whose payments, and whose are still missing. */
export function CollisionNotice({ rest, ...failure }: Failure & { rest: Command | null }) {
    const { t } = useTranslation();
    const { recorded, authors, missing } = useBooks(
        (books) => {
            const entries = alreadyRecordedOf(books, failure.error);
            const stamps = entries.map(
                ({ authorId, date }) => `${authorName(t, books, authorId)} (${formatDate(t, date)})`
            );
            return {
                recorded: entries.map((entry) => `${nameBehind(books, entry)} ${formatRupees(entry.amount)}`),
                authors: [...new Set(stamps)],
                missing: rest ? payersOf(books, rest) : [],
            };
        },
        [t, failure.error, rest]
    );
    if (recorded.length === 0) return <FailureReason {...failure} />;
    const outcome = rest ? t("sync.collision.missing", { names: listOf(t, missing) }) : t("sync.collision.noneMissing");
    return (
        <Notice tone="warning" title={t("sync.collision.title", { names: authors.join(", ") })}>
            {`${listOf(t, recorded)}\n${outcome}`}
        </Notice>
    );
}
