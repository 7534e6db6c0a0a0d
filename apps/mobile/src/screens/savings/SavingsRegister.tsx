import { parsePeriod, periodContaining, registerOf, shiftMonth } from "@shg/core";
import { useBooks, useRemembered, useToday } from "@shg/redux";
import { limits, registerCellSchema } from "@shg/types";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Block } from "../../components/Block";
import { List } from "../../components/List";
import { PeriodStepper } from "../../components/PeriodStepper";
import { Box } from "../../components/primitives/Box";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import { hasLargeText, space } from "../../theme";
import { MonthHeads, RegisterRow } from "./RegisterRow";
import { StatusMark } from "./StatusMark";

const yearKinds = ["financialYear", "calendarYear"] as const;

export function SavingsRegister() {
    const { t } = useTranslation();
    const today = useToday();
    const [kind, setKind] = useRemembered<(typeof yearKinds)[number]>("registerYearKind", "financialYear");
    const [dayInYear, setDayInYear] = useState(today);
    const yearOf = (date: string) => periodContaining(kind, date).key;
    const start = useBooks((books) => books.group.booksStartDate);
    const register = useBooks(
        (books) => registerOf(books, periodContaining(kind, dayInYear), today),
        [kind, dayInYear]
    );

    const hasRows = register.rows.length > 0;
    const header = (
        <>
            <PeriodStepper
                value={yearOf(dayInYear)}
                onChange={(key) => setDayInYear(parsePeriod(key).from)}
                min={yearOf(start)}
                max={yearOf(`${shiftMonth(today, limits.monthsAhead)}-01`)}
            />
            {hasRows && <MonthHeads months={register.months} />}
        </>
    );
    const legend = (
        <Box style={styles.legend}>
            {registerCellSchema.shape.status.options.map((status) => (
                <Box key={status} style={styles.key}>
                    <StatusMark status={status} size={16} />
                    <Text variant="bodySmall">{t(`savings.register.status.${status}`)}</Text>
                </Box>
            ))}
        </Box>
    );
    return (
        <Screen
            title={t("savings.register.title")}
            body="list"
            header={header}
            footer={hasRows && !hasLargeText && legend}
            menu={yearKinds.map((each) => ({
                icon: "calendar-range",
                label: t(`common.period.${each}`),
                checked: each === kind,
                onPress: () => setKind(each),
            }))}
        >
            <List
                items={register.rows}
                rowsInView={8}
                keyOf={({ memberId }) => memberId}
                header={hasRows && hasLargeText ? <Block>{legend}</Block> : null}
                renderItem={(row) => <RegisterRow row={row} />}
                footer={hasRows ? <ValueRow strong label={t("common.total")} amount={register.paid} /> : null}
                empty={{ icon: "table", title: t("savings.register.empty"), hint: t("savings.register.emptyHint") }}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.sm },
    key: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
