import { type StrandedItem, strandedItems, useAppStore, useBooks, useIsOfficer, useStranded } from "@shg/redux";
import { errorText } from "@shg/translations";
import type { ErrorBody, Id } from "@shg/types";
import { useState } from "react";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Hint } from "../../components/Hint";
import { List } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { showErrorToast } from "../../components/toast";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { CommandRow } from "./CommandRow";

/** What this phone has and a server restored from an older backup lacks. */
export function StrandedRecords({ navigation }: ScreenProps<"StrandedRecords">) {
    const { t } = useTranslation();
    const app = useAppStore();
    const stranded = useStranded();
    const isOfficer = useIsOfficer();
    const items = useBooks((books) => (stranded ? strandedItems(books, stranded) : []), [stranded]);
    const [refusals, setRefusals] = useState<ReadonlyMap<Id, ErrorBody>>(new Map());
    const [isSending, setSending] = useState(false);
    const [isAsking, setAsking] = useState(false);
    const hasDuplicates = [...refusals.values()].some((refusal) => refusal.code === "possible_duplicate");

    async function resend(): Promise<void> {
        if (isSending) return;
        setSending(true);
        const result = await app.resendStranded(hasDuplicates);
        setSending(false);
        if (result.ok) setRefusals(result.refusals);
        else showErrorToast(errorText(t, result.error));
    }

    async function dismiss(): Promise<void> {
        const result = await app.dismissStranded();
        setAsking(false);
        if (!result.ok) showErrorToast(errorText(t, result.error));
        // A group that is let go of takes this screen with it.
        else if (!stranded?.gone) navigation.goBack();
    }

    const renderItem = ({ command, subject }: StrandedItem) => {
        const refusal = refusals.get(command.id);
        return (
            <CommandRow command={command} subject={subject}>
                {refusal && <Notice tone="error">{errorText(t, refusal, app.books())}</Notice>}
            </CommandRow>
        );
    };
    const explanation = stranded && items.length > 0 && (
        <Block>
            <Notice tone="warning">{t(stranded.gone ? "sync.restored.gone" : "sync.restored.body")}</Notice>
            {!isOfficer && <Hint>{t("sync.restored.tellOfficer")}</Hint>}
        </Block>
    );
    const forget = { icon: "delete-outline", label: t("sync.restored.dismiss"), destructive: true } as const;
    const buttons = items.length > 0 && (
        <>
            {isOfficer && (
                <Button
                    icon="send-outline"
                    label={t(hasDuplicates ? "sync.restored.resendAnyway" : "sync.restored.resend")}
                    busy={isSending}
                    onPress={() => void resend()}
                />
            )}
            <Button {...forget} mode="text" disabled={isSending} onPress={() => setAsking(true)} />
        </>
    );
    const nothingMissing = {
        icon: "cloud-check-outline",
        title: t("sync.restored.nothingMissing"),
        action: { icon: "check", label: t("sync.understood"), onPress: () => void dismiss() },
    } as const;

    return (
        <Screen title={t("sync.restored.title")} body="list" footer={buttons}>
            <List
                items={items}
                keyOf={(item) => item.command.id}
                renderItem={renderItem}
                extraData={refusals}
                header={explanation || null}
                empty={nothingMissing}
            />
            {isAsking && (
                <ConfirmDialog
                    title={t("sync.restored.dismissTitle")}
                    message={t("sync.restored.dismissBody", { total: items.length })}
                    confirm={{ ...forget, onPress: () => void dismiss() }}
                    onDismiss={() => setAsking(false)}
                />
            )}
        </Screen>
    );
}
