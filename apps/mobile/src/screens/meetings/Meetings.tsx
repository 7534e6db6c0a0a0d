import { bySchedule, isUpcoming } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { Meeting } from "@shg/types";
import { Fab } from "../../components/Fab";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { Subheading } from "../../components/Subheading";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { FailedItemsBanner } from "../sync/FailedItemsBanner";
import { attendanceOf, timeAndPlace } from "./meeting-words";
import { MeetingStatus } from "./MeetingStatus";

type Item = Meeting | "upcoming" | "past";

const under = (heading: Item, meetings: Meeting[]): Item[] => (meetings.length > 0 ? [heading, ...meetings] : []);

export function Meetings({ navigation }: ScreenProps<"Meetings">) {
    const { t } = useTranslation();
    const isOfficer = useIsOfficer();
    const items = useBooks((books, today) => {
        const meetings = [...books.meetings.values()].sort(bySchedule);
        const upcoming = meetings.filter((meeting) => isUpcoming(meeting, today));
        const past = meetings.filter((meeting) => !isUpcoming(meeting, today)).reverse();
        return [...under("upcoming", upcoming), ...under("past", past)];
    });

    const renderItem = (item: Item) =>
        typeof item === "string" ? (
            <Subheading>{t(`meetings.${item}`)}</Subheading>
        ) : (
            <ListRow
                icon={item.status === "held" ? "calendar-check-outline" : "calendar-outline"}
                title={formatDate(t, item.date)}
                description={timeAndPlace(t, item)}
                recordId={item.id}
                trailing={item.status === "held" && <Text variant="titleMedium">{attendanceOf(item)}</Text>}
                onPress={() => navigation.navigate("MeetingDetail", { meetingId: item.id })}
            >
                <MeetingStatus meeting={item} />
            </ListRow>
        );

    return (
        <Screen
            title={t("group.sections.meetings")}
            body="list"
            fab={<Fab label={t("meetings.schedule")} onPress={() => navigation.navigate("MeetingForm")} />}
        >
            <List
                items={items}
                rowsInView={8}
                keyOf={(item) => (typeof item === "string" ? item : item.id)}
                renderItem={renderItem}
                header={<FailedItemsBanner />}
                empty={{
                    icon: "calendar-month-outline",
                    title: t("meetings.empty"),
                    hint: t(isOfficer ? "meetings.emptyHint" : "meetings.emptyHintMember"),
                }}
            />
        </Screen>
    );
}
