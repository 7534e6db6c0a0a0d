import { useTranslation } from "../i18n";
import { WholePage } from "./WholePage";

export function Crashed({ onRetry }: { onRetry: () => void }) {
    const { t } = useTranslation();
    return (
        <WholePage
            icon="alert-circle-outline"
            title={t("errors.crash.title")}
            hint={t("errors.crash.body")}
            action={{ icon: "refresh", label: t("common.retry"), onPress: onRetry }}
        />
    );
}
