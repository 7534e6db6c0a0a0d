import type { RegisterCell } from "@shg/types";
import { Icon } from "../../components/Icon";
import { useAppTheme } from "../../theme";

type Status = RegisterCell["status"];

const marks = {
    paid: { icon: "check-circle", color: "positive" },
    part: { icon: "circle-half-full", color: "warning" },
    unpaid: { icon: "close", color: "error" },
    notDue: { icon: "circle-small", color: "outline" },
} as const;

/** Each status has its own shape, so that it reads without colour. */
export function StatusMark({ status, size = 20 }: { status: Status; size?: number }) {
    const { colors } = useAppTheme();
    return <Icon name={marks[status].icon} size={size} color={colors[marks[status].color]} />;
}
