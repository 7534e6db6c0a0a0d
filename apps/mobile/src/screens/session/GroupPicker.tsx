import { type GroupListing, useAppStore, useGroups, useOpenGroup, useSession } from "@shg/redux";
import { useEffect } from "react";
import { PendingBadge } from "../../components/PendingBadge";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { Loading } from "../../components/Loading";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { phoneText } from "../../forms/typed";
import { useTranslation } from "../../i18n";
import { enterGroup } from "../../navigation/enter-group";
import type { ScreenProps } from "../../navigation/types";
import { SyncStatusLine } from "../sync/SyncStatusLine";
import { ExpiredNotice } from "./ExpiredNotice";

export function GroupPicker({ navigation }: ScreenProps<"GroupPicker">) {
    const { t } = useTranslation();
    const app = useAppStore();
    const { user } = useSession();
    const { groups, status, lostAccessTo } = useGroups();
    const { id: openId } = useOpenGroup();
    useEffect(() => void app.refresh(), [app]);
    useEffect(() => app.readAhead(), [app]);

    const refresh = { icon: "refresh", label: t("auth.groups.refresh"), onPress: () => void app.refresh() } as const;
    const empty = {
        loading: undefined,
        ready: {
            icon: "account-group-outline",
            title: t("auth.groups.empty"),
            hint: t("auth.groups.emptyHint", { phone: phoneText(user?.phone) }),
        },
        unreachable: {
            icon: "cloud-off-outline",
            title: t("errors.code.unreachable"),
            action: { ...refresh, label: t("common.retry") },
        },
    } as const;

    const renderGroup = ({ id, name, village, role, pending }: GroupListing) => (
        <ListRow
            icon="account-group"
            title={name}
            description={[village, t(`auth.groups.${role}`)].filter(Boolean).join(" · ")}
            trailing={<Icon name={id === openId ? "check" : "chevron-right"} />}
            onPress={() => (id === openId ? navigation.popToTop() : enterGroup(app, id))}
        >
            {pending && <PendingBadge />}
        </ListRow>
    );
    const notices = (
        <>
            <SyncStatusLine onlyWithUnsent />
            <ExpiredNotice />
            {lostAccessTo !== null && (
                <Block>
                    <Notice
                        tone="warning"
                        action={{ icon: "close", label: t("common.close"), onPress: app.dismissLostAccess }}
                    >
                        {t("auth.accessLost", { name: lostAccessTo })}
                    </Notice>
                </Block>
            )}
        </>
    );

    return (
        <Screen
            title={t("auth.groups.title")}
            body="list"
            actions={[
                refresh,
                { icon: "cog-outline", label: t("settings.title"), onPress: () => navigation.navigate("Settings") },
            ]}
            footer={
                <Button
                    mode={groups.length > 0 ? "outlined" : "contained"}
                    icon="plus"
                    label={t("auth.groups.create")}
                    onPress={() => navigation.navigate("GroupForm")}
                />
            }
        >
            <List
                items={groups}
                keyOf={(group) => group.id}
                renderItem={renderGroup}
                header={notices}
                empty={empty[status]}
                footer={status === "loading" && groups.length === 0 ? <Loading /> : null}
            />
        </Screen>
    );
}
