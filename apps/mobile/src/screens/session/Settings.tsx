import { useAppStore, useSession, useUnsentCount } from "@shg/redux";
import { useState } from "react";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Subheading } from "../../components/Subheading";
import { Text } from "../../components/Text";
import { phoneText } from "../../forms/typed";
import { useTranslation } from "../../i18n";
import { SyncStatusLine } from "../sync/SyncStatusLine";
import { LanguageChoice } from "./LanguageChoice";

export function Settings() {
    const { t } = useTranslation();
    const app = useAppStore();
    const { user, serverAddress } = useSession();
    const unsent = useUnsentCount();
    const [isAsking, setAsking] = useState(false);
    const signOut = { icon: "logout", label: t("settings.signOut"), destructive: true } as const;
    return (
        <Screen flush title={t("settings.title")}>
            <SyncStatusLine />
            <Subheading>{t("settings.language")}</Subheading>
            <Block>
                <LanguageChoice />
            </Block>
            <Subheading>{t("settings.account")}</Subheading>
            <ListRow icon="cellphone" title={phoneText(user?.phone)} description={serverAddress} />
            <Block>
                <Button {...signOut} mode="outlined" onPress={() => setAsking(true)} />
            </Block>
            {isAsking && (
                <ConfirmDialog
                    title={t("settings.signOutTitle")}
                    confirm={{ ...signOut, onPress: () => void app.signOut() }}
                    onDismiss={() => setAsking(false)}
                >
                    {unsent > 0 && <Notice tone="warning">{t("settings.unsent", { total: unsent })}</Notice>}
                    <Text variant="bodyLarge">{t("settings.signOutBody")}</Text>
                </ConfirmDialog>
            )}
        </Screen>
    );
}
