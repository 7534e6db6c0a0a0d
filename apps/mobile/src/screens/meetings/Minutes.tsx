import type { Meeting } from "@shg/types";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Block } from "../../components/Block";
import { ListRow } from "../../components/ListRow";
import { Subheading } from "../../components/Subheading";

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
