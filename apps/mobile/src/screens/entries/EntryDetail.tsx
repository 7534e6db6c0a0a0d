import { versionsOf } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { MissingRecord } from "../../components/MissingRecord";
import { Notice } from "../../components/Notice";
import { Box } from "../../components/primitives/Box";
import { Screen } from "../../components/Screen";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { space } from "../../theme";
import { LeaverNotice } from "../loans/LeaverNotice";
import { FailedItemsBanner } from "../sync/FailedItemsBanner";
import { reasonLine } from "./change-words";
import { EntryFacts } from "./EntryFacts";
import { EntryHeading } from "./EntryHeading";
import { EntryStory } from "./EntryStory";
import { VoidDialog } from "./VoidDialog";

export function EntryDetail({ route, navigation }: ScreenProps<"EntryDetail">) {
    const { t } = useTranslation();
    const { entryId } = route.params;
    const isOfficer = useIsOfficer();
    const [isVoiding, setVoiding] = useState(false);
    const versions = useBooks(
        (books) => {
            const found = books.entries.get(entryId);
            return found ? versionsOf(books, found) : [];
        },
        [entryId]
    );
    const entry = versions.find(({ id }) => id === entryId);
    const latest = versions[versions.length - 1];
    if (!entry || !latest) return <MissingRecord title={t("entries.detail.title")} />;

    const show = (id: string) => navigation.setParams({ entryId: id });
    const correct = () =>
        entry.kind === "loan"
            ? navigation.navigate("LoanForm", { correctId: entryId })
            : navigation.navigate("CorrectEntry", { entryId });
    const seeLatest = {
        icon: "arrow-right",
        label: t("entries.detail.openLatest"),
        onPress: () => show(latest.id),
    } as const;
    const actions = isOfficer && !entry.void && (
        <Box style={styles.actions}>
            <Button
                mode="outlined"
                destructive
                icon="cancel"
                label={t("entries.void.action")}
                onPress={() => setVoiding(true)}
                style={styles.action}
            />
            <Button
                mode="tonal"
                icon="pencil-outline"
                label={t("entries.correct.action")}
                onPress={correct}
                style={styles.action}
            />
        </Box>
    );
    return (
        <Screen title={t("entries.detail.title")} footer={actions} refreshable>
            <EntryHeading entry={entry} />
            <FailedItemsBanner />
            <LeaverNotice linked entries={versions} />
            {entry.void && (
                <Block>
                    <Notice
                        tone="warning"
                        icon="cancel"
                        title={t(entry.replacedBy ? "entries.detail.isReplaced" : "entries.detail.isVoided")}
                        action={entry.replacedBy ? seeLatest : undefined}
                    >
                        {reasonLine(t, entry)}
                    </Notice>
                </Block>
            )}
            <EntryFacts entry={entry} />
            <EntryStory versions={versions} shownId={entryId} onShow={show} />
            {isVoiding && <VoidDialog target={{ entryId }} onClose={() => setVoiding(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    action: { flexGrow: 1, minWidth: "40%" },
});
