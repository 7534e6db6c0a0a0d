import { useToday } from "@shg/redux";
import type { Meeting } from "@shg/types";
import { Badge } from "../../components/Badge";
import { useTranslation } from "../../i18n";

const tones = { scheduled: "info", held: "positive", cancelled: "neutral", unrecorded: "warning" } as const;

export function MeetingStatus({ meeting }: { meeting: Meeting }) {
    const { t } = useTranslation();
    const today = useToday();
    const status = meeting.status === "scheduled" && meeting.date < today ? "unrecorded" : meeting.status;
    return <Badge tone={tones[status]} label={t(`meetings.status.${status}`)} />;
}
