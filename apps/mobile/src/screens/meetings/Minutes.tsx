import type { Meeting } from "@shg/types";
import { Block } from "../../components/Block";
import { ListRow } from "../../components/ListRow";
import { Subheading } from "../../components/Subheading";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";

/** The agenda with its decisions, then the notes. */
export function Minutes({ meeting: { agenda, notes } }: { meeting: Meeting }) {
    const { t } = useTranslation();
    return (
        <>
            {agenda.length > 0 && <Subheading>{t("meetings.agenda")}</Subheading>}
            {agenda.map(({ item, decision }, position) => (
                <ListRow
                    key={`${position + 1}. ${item}`}
                    title={`${position + 1}. ${item}`}
                    description={decision && t("meetings.decided", { decision })}
                />
            ))}
            {notes ? (
                <>
                    <Subheading>{t("meetings.notes")}</Subheading>
                    <Block>
                        <Text variant="bodyLarge">{notes}</Text>
                    </Block>
                </>
            ) : null}
        </>
    );
}
