import { originOf } from "@shg/core";
import { useIsOfficer, useToday } from "@shg/redux";
import { formatMonth } from "@shg/translations";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { DateAndAccount } from "../../../components/DateAndAccount";
import { List } from "../../../components/List";
import { Box } from "../../../components/primitives/Box";
import { Screen } from "../../../components/Screen";
import { TotalAndSave } from "../../../components/TotalAndSave";
import { useTranslation } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/types";
import { space } from "../../../theme";
import { PinnedRefusal } from "../../savings/PinnedRefusal";
import { CollectionRow } from "./CollectionRow";
import { useCollection } from "./use-collection";

export function Collection({ navigation }: ScreenProps<"Collection">) {
    const { t } = useTranslation();
    const today = useToday();
    const isOfficer = useIsOfficer();
    const collection = useCollection(() => {
        if (navigation.isFocused()) navigation.goBack();
    });
    const { due, amounts, paidCount, fault } = collection;
    const isEditable = isOfficer && due.length > 0;

    const header = (
        <Box style={styles.header}>
            <Button mode="tonal" icon="check-all" label={t("loans.collection.tickAll")} onPress={collection.tickAll} />
            <DateAndAccount
                title={t("loans.collection.dateAndAccount")}
                date={collection.date}
                account={collection.account}
                onChange={collection.setDetails}
            />
        </Box>
    );
    const footer = (
        <>
            <PinnedRefusal>{fault}</PinnedRefusal>
            <TotalAndSave
                testID="collection-total"
                label={t("loans.collection.total", { paid: paidCount, all: due.length })}
                total={collection.total}
                isSaving={collection.isSaving}
                onSave={collection.submit}
            />
        </>
    );

    return (
        <Screen
            body="list"
            title={t(isOfficer ? "loans.collection.title" : "loans.collection.viewTitle")}
            subtitle={formatMonth(t, today)}
            footer={isEditable && footer}
        >
            <List
                items={due}
                rowsInView={5}
                keyOf={({ loan }) => originOf(loan)}
                renderItem={({ loan, standing }) => (
                    <CollectionRow
                        loan={loan}
                        standing={standing}
                        typed={amounts[originOf(loan)] ?? ""}
                        error={collection.errorOf(originOf(loan))}
                        onChange={collection.setAmount}
                    />
                )}
                header={isEditable ? header : null}
                empty={{
                    icon: "check-all",
                    title: t("loans.collection.empty"),
                    hint: isOfficer ? t("loans.collection.emptyHint") : undefined,
                    action: {
                        icon: "hand-coin-outline",
                        label: t("loans.title"),
                        onPress: () => navigation.popTo("Loans"),
                    },
                }}
            />
            {collection.dialog}
        </Screen>
    );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.xs } });
