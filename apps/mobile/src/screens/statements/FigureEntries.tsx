import { entriesBehind, formatRupees, parsePeriod } from "@shg/core";
import { useBooks } from "@shg/redux";
import { figureName, formatPeriod } from "@shg/translations";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { Tile, Tiles } from "../../components/Tiles";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { EntryRow } from "../entries/EntryRow";
import { useRowsWanted } from "../../components/use-rows-wanted";

/** The entries behind one figure of a statement, each with its part in it. */
export function FigureEntries({ route }: ScreenProps<"FigureEntries">) {
    const { t } = useTranslation();
    const { section, head, period } = route.params;
    const [rowsWanted, wantMore] = useRowsWanted();
    const title = useBooks((books) => figureName(t, books, { section, head }), [t, section, head]);
    const { total, atStart, parts, hasMore } = useBooks(
        (books) => entriesBehind(books, { section, head }, parsePeriod(period), rowsWanted),
        [section, head, period, rowsWanted]
    );
    // In a list of payments or expenses each amount adds to the figure, but a green plus would read as money in.
    const isSum = ["receipts", "payments", "income", "expenses"].includes(section);
    return (
        <Screen title={title} subtitle={t(`statements.section.${section}`)} body="list">
            <List
                items={parts}
                rowsInView={8}
                keyOf={({ entry }) => entry.id}
                renderItem={({ entry, amount }) => (
                    <EntryRow
                        entry={entry}
                        amount={amount}
                        flow={isSum ? "none" : "signed"}
                        amountNote={
                            Math.abs(amount) === entry.amount
                                ? undefined
                                : t("statements.outOf", { amount: formatRupees(entry.amount) })
                        }
                    />
                )}
                onEndReached={hasMore ? wantMore : undefined}
                header={
                    <Tiles>
                        <Tile
                            label={`${t("common.total")} · ${formatPeriod(t, period)}`}
                            amount={total}
                            testID="figure-total"
                        />
                    </Tiles>
                }
                footer={
                    atStart !== 0 && !hasMore ? (
                        <ListRow icon="flag-outline" title={t("statements.atStart")} amount={atStart} />
                    ) : null
                }
                empty={atStart === 0 ? { icon: "book-open-outline", title: t("statements.noEntries") } : undefined}
            />
        </Screen>
    );
}
