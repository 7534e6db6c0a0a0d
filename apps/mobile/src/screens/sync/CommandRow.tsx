import { amountOfCommand, dateOfCommand } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { Command } from "@shg/types";
import type { ReactNode } from "react";
import { ListRow } from "../../components/ListRow";
import { useTranslation } from "../../i18n";
import { commandIcon, commandTitle } from "./command-words";

interface Props {
    command: Command;
    subject: string;
    /** Given if it is not the open group. */
    groupName?: string;
    children?: ReactNode;
}

export function CommandRow({ command, subject, groupName, children }: Props) {
    const { t } = useTranslation();
    const date = dateOfCommand(command);
    const reason = "reason" in command.body ? command.body.reason : undefined;
    return (
        <ListRow
            icon={commandIcon(command)}
            title={commandTitle(t, command, subject)}
            description={[date && formatDate(t, date), reason, groupName].filter(Boolean).join(" · ")}
            amount={amountOfCommand(command)}
        >
            {children}
        </ListRow>
    );
}
