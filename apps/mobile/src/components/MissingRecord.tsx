import { useNavigation } from "@react-navigation/native";
import { useFailedItems } from "@shg/redux";
import { useTranslation } from "../i18n";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** The whole screen, for a record that went away while it was open, as a refused pending one does. */
export function MissingRecord({ title }: { title: string }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const total = useFailedItems().length;
    const toFailed = total > 0 && {
        hint: t("sync.banner.text", { total }),
        action: {
            icon: "format-list-checks",
            label: t("sync.banner.open"),
            onPress: () => navigation.navigate("Outbox"),
        } as const,
    };
    return (
        <Screen title={title}>
            <EmptyState icon="file-question-outline" title={t("common.notFound")} {...toFailed} />
        </Screen>
    );
}
