import { useNavigation } from "@react-navigation/native";
import { useAppStore, useSyncStatus } from "@shg/redux";
import { Block } from "../../components/Block";
import { Notice } from "../../components/Notice";
import { useTranslation } from "../../i18n";
import { ExpiredNotice } from "../session/ExpiredNotice";
import { hasTrouble } from "./status-words";

/** Whatever keeps the phone from saving or sending, with what to do about it. */
export function SyncNotices() {
    const { t } = useTranslation();
    const app = useAppStore();
    const navigation = useNavigation();
    const status = useSyncStatus();
    if (!hasTrouble(status)) return <ExpiredNotice />;
    return (
        <>
            <ExpiredNotice />
            <Block>
                {status.queueUnreadable && <Notice tone="error">{t("sync.notice.queueUnreadable")}</Notice>}
                {status.queueDamaged && (
                    <Notice
                        tone="error"
                        action={{
                            icon: "check",
                            label: t("sync.understood"),
                            onPress: () => void app.dismissQueueDamage(),
                        }}
                    >
                        {t("sync.notice.queueDamaged")}
                    </Notice>
                )}
                {status.booksUnstored && <Notice tone="warning">{t("sync.notice.booksUnstored")}</Notice>}
                {status.serverRestored && (
                    <Notice
                        tone="warning"
                        title={t("sync.status.restored")}
                        action={{
                            icon: "format-list-checks",
                            label: t("sync.banner.open"),
                            onPress: () => navigation.navigate("StrandedRecords"),
                        }}
                    >
                        {t("sync.restored.short")}
                    </Notice>
                )}
                {status.updateRequired && <Notice tone="warning">{t("sync.notice.update")}</Notice>}
            </Block>
        </>
    );
}
