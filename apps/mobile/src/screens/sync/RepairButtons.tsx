import { useNavigation } from "@react-navigation/native";
import { hasRows } from "@shg/core";
import { fixableFields, useAppStore } from "@shg/redux";
import { sameAgainText } from "@shg/translations";
import { useState } from "react";
import type { Action } from "../../components/action";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { useTranslation } from "../../i18n";
import { commandTitle } from "./command-words";
import type { Failure } from "./failure";
import { useRepair } from "./use-repair";

interface Props extends Failure {
    /** Given where another officer has saved some of its rows. */
    collision?: { hasRest: boolean };
}

/** What she can do about a refused item, likeliest first. */
export function RepairButtons({ item, error, isOpenGroup, collision }: Props) {
    const { t } = useTranslation();
    const app = useAppStore();
    const navigation = useNavigation();
    const repair = useRepair();
    const [isAsking, setAsking] = useState(false);
    const { id, command } = item;
    const resend = (changes?: object) => repair(() => app.resend(id, changes), t("common.saved"));

    const isDuplicate = error.code === "possible_duplicate";
    const isLoneDuplicate = isDuplicate && !hasRows(command);
    const choices: Action[] = [];
    const offer = (icon: Action["icon"], label: string, onPress: () => void) => choices.push({ icon, label, onPress });
    if (collision) {
        // With nothing missing, saving the rest only lets her copy go.
        offer("playlist-check", t(collision.hasRest ? "sync.saveTheRest" : "common.duplicate.sameRecord"), () =>
            repair(() => app.saveTheRest(id), t(collision.hasRest ? "common.saved" : "common.duplicate.notRecorded"))
        );
    }
    if (isLoneDuplicate) {
        offer("check", sameAgainText(t, error), () =>
            repair(() => app.keepStanding(id), t("common.duplicate.notRecorded"))
        );
    }
    if (isDuplicate) offer("plus", t("common.duplicate.recordToo"), () => resend({ confirmDuplicate: true }));
    if (!isDuplicate && isOpenGroup && fixableFields(command).length > 0) {
        offer("pencil-outline", t("sync.fix"), () => navigation.navigate("FixItem", { itemId: id }));
    }
    if (!isDuplicate && !collision) offer("send-outline", t("sync.sendAgain"), () => resend());

    const discarding = { icon: "delete-outline", label: t("sync.discard.action"), destructive: true } as const;
    const discard = () => {
        setAsking(false);
        repair(() => app.discard(id), t("sync.discard.done"));
    };
    return (
        <Block row>
            {choices.map((choice, index) => (
                <Button key={choice.label} {...choice} mode={index === 0 ? "contained" : "outlined"} />
            ))}
            {!isLoneDuplicate && <Button {...discarding} mode="text" onPress={() => setAsking(true)} />}
            {isAsking && (
                <ConfirmDialog
                    title={t("sync.discard.title")}
                    message={t("sync.discard.body", { item: commandTitle(t, command, item.subject) })}
                    confirm={{ ...discarding, onPress: discard }}
                    onDismiss={() => setAsking(false)}
                />
            )}
        </Block>
    );
}
