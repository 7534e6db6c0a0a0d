import { useNavigation } from "@react-navigation/native";
import type { Action } from "../../components/action";
import { useTranslation } from "../../i18n";
import type { ReportChoice } from "./routes";

/** For the app bar of a screen that can be had on paper. It opens Reports at that subject, and loads no builder. */
export function useExportAction(choice: ReportChoice): Action {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return {
        icon: "file-download-outline",
        label: t("reports.export"),
        onPress: () => navigation.navigate("Reports", choice),
    };
}
