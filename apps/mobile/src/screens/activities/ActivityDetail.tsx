import { activityResultOf, byDate } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import type { Action } from "../../components/action";
import { Block } from "../../components/Block";
import { List } from "../../components/List";
import { MissingRecord } from "../../components/MissingRecord";
import { BadgeIfPending } from "../../components/PendingBadge";
import { Screen } from "../../components/Screen";
import { SpeedDial } from "../../components/SpeedDial";
import { Subheading } from "../../components/Subheading";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { EntryRow } from "../entries/EntryRow";
import { UnsentNotes } from "../sync/UnsentNotes";
import { ActivityFacts } from "./ActivityFacts";

export function ActivityDetail({ navigation, route }: ScreenProps<"ActivityDetail">) {
    const { activityId } = route.params;
    const { t } = useTranslation();
    const isOfficer = useIsOfficer();
    const { activity, result, entries } = useBooks(
        (books) => ({
            activity: books.activities.get(activityId),
            result: activityResultOf(books, activityId),
            entries: [...books.entriesOfActivity(activityId)].sort(byDate).reverse(),
        }),
        [activityId]
    );
    if (!activity) return <MissingRecord title={t("group.sections.activities")} />;

    const adding = (type: "income" | "expense"): Action => ({
        icon: type === "income" ? "cash-plus" : "cash-minus",
        label: t(`activities.${type}`),
        onPress: () => navigation.navigate("ActivityEntryForm", { activityId, type }),
    });
    const edit: Action = {
        icon: "pencil-outline",
        label: t("common.edit"),
        onPress: () => navigation.navigate("ActivityForm", { activityId }),
    };
    const header = (
        <>
            <UnsentNotes />
            <Block>
                <ActivityFacts activity={activity} />
                <BadgeIfPending recordId={activityId} />
            </Block>
            <ValueRow label={t("activities.income")} amount={result.income} flow="in" />
            <ValueRow label={t("activities.expense")} amount={result.expense} flow="out" />
            <ValueRow
                testID="profit"
                label={t(result.profit < 0 ? "activities.loss" : "activities.profit")}
                amount={result.profit}
                tone={result.profit < 0 ? "error" : undefined}
                strong
            />
            {entries.length > 0 && <Subheading>{t("activities.entries")}</Subheading>}
        </>
    );

    return (
        <Screen
            title={activity.name}
            subtitle={t(`activities.categories.${activity.category}`)}
            actions={isOfficer ? [edit] : []}
            body="list"
            fab={<SpeedDial label={t("activities.addEntry")} actions={[adding("income"), adding("expense")]} />}
        >
            <List
                items={entries}
                rowsInView={7}
                keyOf={({ id }) => id}
                renderItem={(entry) => <EntryRow entry={entry} hideWho />}
                header={header}
                empty={{ icon: "notebook-outline", title: t("activities.noEntries") }}
            />
        </Screen>
    );
}
