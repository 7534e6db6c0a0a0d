import { accountOf, batchOf, movesMoney } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import { authorName, formatDate, formatMoment, placeName } from "@shg/translations";
import { useState } from "react";
import { Button } from "../../components/Button";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { MissingRecord } from "../../components/MissingRecord";
import { Screen } from "../../components/Screen";
import { Subheading } from "../../components/Subheading";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { LeaverNotice } from "../loans/LeaverNotice";
import { FailedItemsBanner } from "../sync/FailedItemsBanner";
import { EntryRow } from "./EntryRow";
import { VoidDialog } from "./VoidDialog";

export function BatchDetail({ route }: ScreenProps<"BatchDetail">) {
    const { t } = useTranslation();
    const { batchId } = route.params;
    const isOfficer = useIsOfficer();
    const [isVoiding, setVoiding] = useState(false);
    const batch = useBooks(
        (books) => {
            const found = batchOf(books, batchId);
            if (!found) return undefined;
            const accountIds = new Set(found.entries.flatMap((entry) => accountOf(entry) ?? []));
            const accounts = [...accountIds].map((id) => placeName(t, books, id)).join(", ");
            return { ...found, accounts, author: authorName(t, books, found.first.authorId) };
        },
        [t, batchId]
    );
    if (!batch) return <MissingRecord title={t("entries.detail.title")} />;

    const { first, entries } = batch;
    const header = (
        <>
            <FailedItemsBanner />
            <LeaverNotice linked entries={entries} />
            <ListRow
                icon="account-edit-outline"
                title={t("entries.detail.entered", { name: batch.author })}
                description={formatMoment(t, first.createdAt)}
            />
            <ValueRow label={t("common.date")} value={formatDate(t, first.date)} />
            <ValueRow label={t("common.account")} value={batch.accounts || t("entries.detail.noMoney")} />
            {entries.some(movesMoney) && (
                <ValueRow strong label={t("common.total")} amount={batch.net} flow="signed" testID="batch-total" />
            )}
            <Subheading>{t("entries.count", { number: entries.length })}</Subheading>
        </>
    );
    const voidAll = isOfficer && batch.hasStanding && (
        <Button
            mode="outlined"
            destructive
            icon="cancel"
            label={t("entries.void.all")}
            onPress={() => setVoiding(true)}
        />
    );
    return (
        <Screen title={t(`entries.batch.${batch.kind}`)} body="list" footer={voidAll}>
            <List
                items={entries}
                rowsInView={7}
                keyOf={(entry) => entry.id}
                renderItem={(entry) => <EntryRow entry={entry} hideDate={entry.date === first.date} />}
                header={header}
            />
            {isVoiding && <VoidDialog target={{ batchId }} onClose={() => setVoiding(false)} />}
        </Screen>
    );
}
