import { useNavigation } from "@react-navigation/native";
import type { Meeting } from "@shg/types";
import { ListRow } from "../../components/ListRow";
import { useTranslation } from "../../i18n";
import { whenAndWhere } from "../meetings/meeting-words";

export function NextMeeting({ meeting }: { meeting: Meeting | null }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListRow
            icon="calendar-clock-outline"
            title={t("group.nextMeeting")}
            description={meeting ? whenAndWhere(t, meeting) : t("group.noNextMeeting")}
            onPress={() =>
                meeting
                    ? navigation.navigate("MeetingDetail", { meetingId: meeting.id })
                    : navigation.navigate("Meetings")
            }
        />
    );
}
