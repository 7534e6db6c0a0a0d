import { activityResultOf, byCreation } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import { useTranslation } from "react-i18next";
import { Fab } from "../../components/Fab";
import { Hint } from "../../components/Hint";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { categoryIcons } from "./category-icons";

export function Activities({ navigation }: ScreenProps<"Activities">) {
    const { t } = useTranslation();
    const activities = useBooks((books) =>
        [...books.activities.values()]
            .sort(byCreation)
            .map((activity) => ({ ...activity, ...activityResultOf(books, activity.id) }))
    );
    return (
        <Screen
            title={t("group.sections.activities")}
            body="list"
            fab={<Fab label={t("activities.add")} onPress={() => navigation.navigate("ActivityForm")} />}
        >
            <List
                items={activities}
                keyOf={({ id }) => id}
                renderItem={({ id, name, category, startDate, memberIds, profit }) => (
                    <ListRow
                        icon={categoryIcons[category]}
                        title={name}
                        description={`${t(`activities.categories.${category}`)} · ${t("group.memberCount", { number: memberIds.length })}`}
                        amount={profit}
                        flow="signed"
                        amountNote={t(profit < 0 ? "activities.loss" : "activities.profit")}
                        recordId={id}
                        onPress={() => navigation.navigate("ActivityDetail", { activityId: id })}
                    >
                        <Hint>{t("activities.since", { date: formatDate(t, startDate) })}</Hint>
                    </ListRow>
                )}
                empty={{ icon: "cow", title: t("activities.empty"), hint: t("activities.emptyHint") }}
            />
        </Screen>
    );
}
