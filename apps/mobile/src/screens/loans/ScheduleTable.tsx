import { formatRupees, reallyPaidOf, scheduleTotalsOf, unpaidOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatNumericDate, type Translate } from "@shg/translations";
import type { Entry, Instalment, Paise } from "@shg/types";
import { useState } from "react";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { Hint } from "../../components/Hint";
import { Box } from "../../components/primitives/Box";
import { Subheading } from "../../components/Subheading";
import { type Column, Table, type TableRow } from "../../components/Table";
import { Text } from "../../components/Text";
import { useFirstRows } from "../../components/use-first-rows";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import { useTone } from "../../theme";

/** A longer schedule opens at this many rows, from the last one paid. */
const ROWS_AT_FIRST = 12;

const CHARACTER_WIDTH = 6.6;

const figure = (amount: Paise) => formatRupees(amount, { alwaysPaise: true, bare: true });

/** Columns share the width by their longest figure, so that lakhs fit on one line too. */
const widthOf = (rows: Instalment[], amountOf: (row: Instalment) => Paise, least = 8) =>
    Math.max(least, ...rows.map((row) => figure(amountOf(row)).length));

const tones = {
    due: "neutral",
    partial: "warning",
    paid: "positive",
    overdue: "error",
    writtenOff: "warning",
} as const;

function Status({ state }: { state: keyof typeof tones }) {
    const { t } = useTranslation();
    const color = useTone(tones[state]).text;
    return (
        <Text variant={state === "due" ? "bodySmall" : "labelMedium"} style={{ color, textAlign: "right" }}>
            {t(`loans.schedule.state.${state}`)}
        </Text>
    );
}

function changeText(t: Translate, { change, interestDue }: Instalment, entry: Entry | undefined): string | undefined {
    if (!change || !entry) return undefined;
    const why = t(`loans.schedule.change.${change.cause}`, { reason: entry.note, amount: formatRupees(entry.amount) });
    if (change.cause !== "adjusted" || change.earlierInterest === interestDue) return why;
    return `${t("loans.schedule.interestWas", { amount: formatRupees(change.earlierInterest) })} ${why}`;
}

/** An instalment that only lost its interest to a write-off was still paid. */
const isTold = ({ change, writtenOff }: Instalment) => change?.cause !== "writtenOff" || writtenOff !== undefined;

interface Props {
    schedule: Instalment[];
    /** For a loan that is not saved yet: each instalment's sum, in place of what is paid. */
    isPreview?: boolean;
}

export function ScheduleTable({ schedule, isPreview }: Props) {
    const { t } = useTranslation();
    const [showsAll, setShowsAll] = useState(false);
    const causes = useBooks(
        (books) => schedule.map(({ change }) => change && books.entries.get(change.entryId)),
        [schedule]
    );
    const totals = scheduleTotalsOf(schedule);
    const firstUnpaid = schedule.findIndex(({ status }) => status !== "paid");
    const from = Math.max(0, Math.min(firstUnpaid - 1, schedule.length - ROWS_AT_FIRST));
    const shown = showsAll ? schedule : schedule.slice(from, from + ROWS_AT_FIRST);
    const drawn = useFirstRows(shown, 7);
    const isWhole = shown.length === schedule.length;

    const columns: Column[] = [
        { title: t("loans.schedule.dueDate"), flex: 12 },
        { title: t("loans.principal"), flex: widthOf(schedule, (row) => row.principalDue, 9) },
        { title: t("loans.interest"), flex: widthOf(schedule, (row) => row.interestDue) },
        ...(isPreview
            ? [{ title: t("loans.schedule.instalment"), flex: widthOf(schedule, unpaidOf, 10) }]
            : [
                  { title: t("loans.schedule.paid"), flex: widthOf(schedule, reallyPaidOf) },
                  { title: t("loans.schedule.status"), flex: 9 },
              ]),
    ];
    const minWidth = columns.reduce((sum, { flex = 1 }) => sum + flex * CHARACTER_WIDTH, 0);
    // A closure or a write-off changes every instalment that is left, and is told once, at the first.
    const isFirstOfItsChange = (row: Instalment) =>
        shown.find((each) => isTold(each) && each.change?.entryId === row.change?.entryId) === row;
    const rowOf = (row: Instalment): TableRow => ({
        key: String(row.index),
        testID: `instalment-${row.index}`,
        cells: [
            `${row.index}. ${formatNumericDate(row.dueDate)}`,
            figure(row.principalDue),
            figure(row.interestDue) + (row.projected && !row.change ? "*" : ""),
            figure(isPreview ? unpaidOf(row) : reallyPaidOf(row)),
            <Status key="status" state={row.writtenOff ? "writtenOff" : row.status} />,
        ],
        note: isFirstOfItsChange(row) ? changeText(t, row, causes[row.index - 1]) : undefined,
    });

    return (
        <Box>
            <Subheading trailing={<Hint>{t("loans.schedule.inRupees")}</Hint>}>{t("loans.schedule.title")}</Subheading>
            <Table label={t("loans.schedule.title")} columns={columns} rows={drawn.map(rowOf)} minWidth={minWidth} />
            {shown.some(({ projected }) => projected) && (
                <Block>
                    <Hint>{t("loans.schedule.projected")}</Hint>
                </Block>
            )}
            {!isWhole && (
                <Button
                    mode="text"
                    icon="chevron-down"
                    label={t("loans.schedule.showAll", { number: schedule.length })}
                    onPress={() => setShowsAll(true)}
                />
            )}
            {isPreview ? (
                <ValueRow strong label={t("loans.schedule.totalToRepay")} amount={totals.total} />
            ) : (
                <>
                    <ValueRow label={t("loans.form.totalInterest")} amount={totals.interest} />
                    <ValueRow label={t("loans.schedule.interestPaid")} amount={totals.interestPaid} />
                </>
            )}
        </Box>
    );
}
