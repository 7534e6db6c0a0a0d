import { monthOf, type ToBring } from "@shg/core";
import { useToday } from "@shg/redux";
import { formatDay, formatMonth } from "@shg/translations";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";

/** The total for the next meeting, and its parts unless it is only the month's saving. */
export function ToBringRows({ toBring }: { toBring: ToBring }) {
    const { t } = useTranslation();
    const thisMonth = monthOf(useToday());
    const date = formatDay(t, toBring.date);
    if (toBring.total === 0) return <ValueRow flush label={t("members.bring.nothing", { date })} />;
    const isOnlyTheSaving = toBring.savings.some(
        ({ month, amount }) => month === monthOf(toBring.date) && amount === toBring.total
    );
    const parts = [
        { label: t("savings.dues.arrears"), amount: toBring.arrears },
        ...toBring.savings.map(({ month, amount }) => ({
            label: t(month === thisMonth ? "savings.dues.thisMonth" : "members.bring.saving", {
                month: formatMonth(t, month),
            }),
            amount,
        })),
        { label: t("members.bring.penalties"), amount: toBring.penalties },
        { label: t("members.bring.instalments"), amount: toBring.instalments },
    ].filter(({ amount }) => amount > 0 && !isOnlyTheSaving);
    return (
        <>
            <ValueRow
                strong
                flush
                label={t("members.bring.total", { date })}
                amount={toBring.total}
                testID="to-bring"
            />
            {parts.map((part) => (
                <ValueRow key={part.label} flush {...part} />
            ))}
        </>
    );
}
