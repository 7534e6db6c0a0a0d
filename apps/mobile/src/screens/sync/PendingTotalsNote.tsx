import { useHasPending } from "@shg/redux";
import { Block } from "../../components/Block";
import { Hint } from "../../components/Hint";
import { useTranslation } from "../../i18n";

/** Goes beside totals, and says so while they include unsent entries. */
export function PendingTotalsNote() {
    const { t } = useTranslation();
    if (!useHasPending()) return null;
    return (
        <Block>
            <Hint>{t("sync.totalsIncludePending")}</Hint>
        </Block>
    );
}
