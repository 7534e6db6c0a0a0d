import { duesListOf, formatRupees } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatShortMonth, type Translate } from "@shg/translations";
import type { DuesRow } from "@shg/types";
import { Fragment } from "react";
import { Divider } from "react-native-paper";
import { Hint } from "../../components/Hint";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { Box } from "../../components/primitives/Box";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { space } from "../../theme";
import { FailedItemsBanner } from "../sync/FailedItemsBanner";

const MOST_MONTHS_NAMED = 3;
const parts = [
    ["arrears", "savings.dues.arrears"],
    ["thisMonth", "savings.dues.thisMonth"],
    ["instalments", "savings.instalments"],
] as const;

function describeUnpaidMonths(t: Translate, { unpaidMonths }: DuesRow): string {
    const names = unpaidMonths.map(({ month }) => formatShortMonth(t, month));
    return names.length > MOST_MONTHS_NAMED
        ? t("savings.dues.manyMonths", { months: names.length, first: names[0] })
        : names.join(", ");
}

function DuesItem({ row, onPress }: { row: DuesRow; onPress: () => void }) {
    const { t } = useTranslation();
    return (
        <ListRow
            icon="account-clock-outline"
            iconTone={row.arrears > 0 ? "error" : "info"}
            title={row.name}
            amount={row.total}
            onPress={onPress}
        >
            {parts.map(
                ([field, label]) =>
                    row[field] > 0 && (
                        <Fragment key={field}>
                            <Hint>{`${t(label)} ${formatRupees(row[field])}`}</Hint>
                            {field === "arrears" && <Text variant="bodySmall">{describeUnpaidMonths(t, row)}</Text>}
                        </Fragment>
                    )
            )}
            {row.penaltiesSuggested > 0 && (
                <Text variant="bodySmall">
                    {t("savings.dues.penalties", { amount: formatRupees(row.penaltiesSuggested) })}
                </Text>
            )}
        </ListRow>
    );
}

export function Dues({ navigation }: ScreenProps<"Dues">) {
    const { t } = useTranslation();
    const { rows, totals } = useBooks(duesListOf);
    const summary = (
        <Box style={{ paddingTop: space.sm }}>
            {parts.map(([field, label]) => (
                <ValueRow key={field} label={t(label)} amount={totals[field]} />
            ))}
            <ValueRow strong label={t("common.total")} amount={totals.total} testID="dues-total" />
            <Divider />
        </Box>
    );
    return (
        <Screen title={t("savings.dues.title")} body="list">
            <List
                items={rows}
                rowsInView={8}
                keyOf={({ memberId }) => memberId}
                header={
                    <>
                        <FailedItemsBanner />
                        {rows.length > 0 && summary}
                    </>
                }
                renderItem={(row) => (
                    <DuesItem
                        row={row}
                        onPress={() => navigation.navigate("MemberProfile", { memberId: row.memberId })}
                    />
                )}
                empty={{
                    icon: "check-circle-outline",
                    title: t("savings.dues.empty"),
                    hint: t("savings.dues.emptyHint"),
                }}
            />
        </Screen>
    );
}
