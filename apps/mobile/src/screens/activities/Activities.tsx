import { activityResultOf, byCreation } from "@shg/core";
import { useBooks } from "@shg/redux";
import { Fab } from "../../components/Fab";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { UnsentNotes } from "../sync/UnsentNotes";
import { ActivityFacts } from "./ActivityFacts";
import { categoryIcons } from "./category-icons";

export function Activities({ navigation }: ScreenProps<"Activities">) {
    const { t } = useTranslation();
    const activities = useBooks((books) =>
        [...books.activities.values()]
            .sort(byCreation)
            .map((activity) => ({ activity, profit: activityResultOf(books, activity.id).profit }))
    );
    return (
        <Screen
            title={t("group.sections.activities")}
            body="list"
            fab={<Fab label={t("activities.add")} onPress={() => navigation.navigate("ActivityForm")} />}
        >
            <List
                items={activities}
                keyOf={({ activity }) => activity.id}
                renderItem={({ activity, profit }) => (
                    <ListRow
                        icon={categoryIcons[activity.category]}
                        title={activity.name}
                        description={t(`activities.categories.${activity.category}`)}
                        amount={profit}
                        flow="signed"
                        amountNote={t(profit < 0 ? "activities.loss" : "activities.profit")}
                        recordId={activity.id}
                        onPress={() => navigation.navigate("ActivityDetail", { activityId: activity.id })}
                    >
                        <ActivityFacts activity={activity} />
                    </ListRow>
                )}
                header={<UnsentNotes />}
                empty={{ icon: "cow", title: t("activities.empty"), hint: t("activities.emptyHint") }}
            />
        </Screen>
    );
}
