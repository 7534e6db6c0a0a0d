import { type OutboxItem, useOpenGroup, useOutbox, useRefresh, useSyncStatus } from "@shg/redux";
import { errorText } from "@shg/translations";
import { memo } from "react";
import { PendingBadge } from "../../components/PendingBadge";
import { Block } from "../../components/Block";
import { Hint } from "../../components/Hint";
import { List } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Subheading } from "../../components/Subheading";
import { useTranslation } from "../../i18n";
import { CommandRow } from "./CommandRow";
import { FailedItem } from "./FailedItem";
import { hasTrouble, lastSyncedText } from "./status-words";
import { SyncNotices } from "./SyncNotices";

const sections = ["failed", "waiting", "pending"] as const;
type Line = OutboxItem | (typeof sections)[number];

const Item = memo(function Item({ item, isOpenGroup }: { item: OutboxItem; isOpenGroup: boolean }) {
    const { t } = useTranslation();
    const { command, subject, groupName, state, error } = item;
    if (state === "failed" && error) return <FailedItem item={item} error={error} isOpenGroup={isOpenGroup} />;
    return (
        <CommandRow command={command} subject={subject} groupName={isOpenGroup ? undefined : groupName}>
            {state === "waiting" && <Hint>{t("sync.waitingHint")}</Hint>}
            {state === "pending" && error && <Hint>{t("sync.doubtHint", { reason: errorText(t, error) })}</Hint>}
            {state === "pending" && <PendingBadge />}
        </CommandRow>
    );
});

/** Everything that she has saved and the server has not accepted yet. */
export function Outbox() {
    const { t } = useTranslation();
    const items = useOutbox();
    const refresh = useRefresh();
    const { id: openId, status: openStatus } = useOpenGroup();
    const status = useSyncStatus();

    const lines = sections.flatMap((section): Line[] => {
        const inSection = items.filter((item) => item.state === section);
        return inSection.length > 0 ? [section, ...inSection] : [];
    });
    const renderLine = (line: Line) =>
        typeof line === "string" ? (
            <Subheading>{t(`sync.section.${line}`)}</Subheading>
        ) : (
            <Item item={line} isOpenGroup={openStatus === "ready" && line.command.groupId === openId} />
        );
    const allSent = {
        icon: "cloud-check-outline",
        title: t("sync.status.allSent"),
        hint: t("sync.emptyHint"),
    } as const;
    const header = (
        <>
            <SyncNotices />
            <Block>
                {status.offline && (
                    <Notice tone="neutral" icon="cloud-off-outline">
                        {t("sync.notice.offline")}
                    </Notice>
                )}
                {status.lastSyncedAt !== null && <Hint>{lastSyncedText(t, status.lastSyncedAt)}</Hint>}
            </Block>
        </>
    );

    return (
        <Screen
            title={t("sync.title")}
            body="list"
            actions={[{ icon: "sync", label: t("sync.syncNow"), onPress: () => void refresh() }]}
        >
            <List
                items={lines}
                keyOf={(line) => (typeof line === "string" ? line : line.id)}
                renderItem={renderLine}
                header={header}
                empty={hasTrouble(status) ? undefined : allSent}
            />
        </Screen>
    );
}
