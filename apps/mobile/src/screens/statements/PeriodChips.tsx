import type { PeriodKind } from "@shg/core";
import { Chips } from "../../components/Chips";
import { useTranslation } from "../../i18n";

const kinds: PeriodKind[] = ["month", "financialYear", "calendarYear"];

export function PeriodChips(choice: { value: PeriodKind; onChange: (kind: PeriodKind) => void }) {
    const { t } = useTranslation();
    const options = kinds.map((value) => ({ value, label: t(`statements.period.${value}`) }));
    return <Chips {...choice} label={t("common.period.label")} options={options} />;
}
