import { useNavigation } from "@react-navigation/native";
import { useFailedItems } from "@shg/redux";
import { Block } from "../../components/Block";
import { Notice } from "../../components/Notice";
import { useTranslation } from "../../i18n";

/** For the top of a list: says that some saved entries did not reach the books, and leads to them. */
export function FailedItemsBanner() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const total = useFailedItems().length;
    if (total === 0) return null;
    return (
        <Block>
            <Notice
                tone="error"
                action={{
                    icon: "format-list-checks",
                    label: t("sync.banner.open"),
                    onPress: () => navigation.navigate("Outbox"),
                }}
            >
                {t("sync.banner.text", { total })}
            </Notice>
        </Block>
    );
}
