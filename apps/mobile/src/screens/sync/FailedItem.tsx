import { useNavigation } from "@react-navigation/native";
import { fixableFields, type OutboxItem, type Result, useAppStore } from "@shg/redux";
import { errorText } from "@shg/translations";
import type { ErrorBody } from "@shg/types";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import type { Action } from "../../components/action";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { showErrorToast, showToast } from "../../components/toast";
import { CollisionNotice, SaveTheRest } from "./Collision";
import { commandTitle } from "./command-words";
import { CommandRow } from "./CommandRow";
import { FailureReason } from "./FailureReason";

/** A refused item with its reason, and what she can do about it, likeliest first. */
export function FailedItem({ item, error, isOpenGroup }: { item: OutboxItem; error: ErrorBody; isOpenGroup: boolean }) {
    const { t } = useTranslation();
    const app = useAppStore();
    const navigation = useNavigation();
    const [isAsking, setAsking] = useState(false);
    const [isBusy, setBusy] = useState(false);
    const { id, command } = item;

    const run = (repair: () => Promise<Result>, doneText: string) => async () => {
        if (isBusy) return;
        setBusy(true);
        setAsking(false);
        const result = await repair();
        setBusy(false);
        if (result.ok) showToast(doneText);
        else showErrorToast(errorText(t, result.error, app.books()));
    };
    const resend = (changes?: object) => run(() => app.resend(id, changes), t("common.saved"));

    const hasRows = command.name === "saveSheet" || command.name === "collectRepayments";
    const isDuplicate = error.code === "possible_duplicate";
    const hasCollided = isOpenGroup && hasRows && (isDuplicate || error.code === "exceeds_due");
    const isPayment = error.duplicates?.some((duplicate) => duplicate.amount !== undefined);
    const choices: (Action | false)[] = [
        isDuplicate &&
            !hasRows && {
                icon: "check",
                label: t(isPayment ? "common.duplicate.samePayment" : "common.duplicate.sameRecord"),
                onPress: run(() => app.keepStanding(id), t("common.duplicate.notRecorded")),
            },
        isDuplicate && {
            icon: "plus",
            label: t("common.duplicate.recordToo"),
            onPress: resend({ confirmDuplicate: true }),
        },
        !isDuplicate &&
            isOpenGroup &&
            fixableFields(command).length > 0 && {
                icon: "pencil-outline",
                label: t("sync.fix"),
                onPress: () => navigation.navigate("FixItem", { itemId: id }),
            },
        !isDuplicate && !hasCollided && { icon: "send-outline", label: t("sync.sendAgain"), onPress: resend() },
    ];
    const discard = { icon: "delete-outline", label: t("sync.discard.action"), destructive: true } as const;

    return (
        <View testID="failed-item">
            <CommandRow command={command} subject={item.subject} groupName={isOpenGroup ? undefined : item.groupName} />
            <Block>
                {hasCollided ? (
                    <CollisionNotice item={item} error={error} />
                ) : (
                    <FailureReason item={item} error={error} isOpenGroup={isOpenGroup} />
                )}
            </Block>
            <Block row>
                {hasCollided && (
                    <SaveTheRest item={item} onPress={(doneText) => void run(() => app.saveTheRest(id), doneText)()} />
                )}
                {choices
                    .filter((choice) => choice !== false)
                    .map((choice, index) => (
                        <Button
                            key={choice.label}
                            {...choice}
                            mode={index === 0 && !hasCollided ? "contained" : "outlined"}
                        />
                    ))}
                {(!isDuplicate || hasRows) && <Button {...discard} mode="text" onPress={() => setAsking(true)} />}
            </Block>
            <Divider />
            {isAsking && (
                <ConfirmDialog
                    title={t("sync.discard.title")}
                    message={t("sync.discard.body", { item: commandTitle(t, command, item.subject) })}
                    confirm={{ ...discard, onPress: run(() => app.discard(id), t("sync.discard.done")) }}
                    onDismiss={() => setAsking(false)}
                />
            )}
        </View>
    );
}
