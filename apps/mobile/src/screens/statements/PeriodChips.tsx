import type { PeriodKind } from "@shg/core";
import { useTranslation } from "react-i18next";
import { Chips } from "../../components/Chips";

const kinds: PeriodKind[] = ["month", "financialYear", "calendarYear"];

export function PeriodChips(choice: { value: PeriodKind; onChange: (kind: PeriodKind) => void }) {
    const { t } = useTranslation();
    const options = kinds.map((value) => ({ value, label: t(`statements.period.${value}`) }));
    return <Chips {...choice} label={t("common.period.label")} options={options} />;
}
