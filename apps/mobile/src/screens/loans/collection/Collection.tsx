import { originOf } from "@shg/core";
import { useIsOfficer } from "@shg/redux";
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
import { PinnedRefusal } from "../../../components/PinnedRefusal";
import { FailedItemsBanner } from "../../sync/FailedItemsBanner";
import { CollectionRow } from "./CollectionRow";
import { useCollection } from "./use-collection";

export function Collection({ route, navigation }: ScreenProps<"Collection">) {
    const { t } = useTranslation();
    const isOfficer = useIsOfficer();
    const collection = useCollection(route.params, () => {
        if (navigation.isFocused()) navigation.goBack();
    });
    const { due, amounts, paidCount, fault } = collection;
    const isEditable = isOfficer && due.length > 0;

    // The date stays even over an empty list, which another date may fill.
    const controls = (
        <Box style={styles.header}>
            <DateAndAccount
                title={t("loans.collection.dateAndAccount")}
                date={collection.date}
                account={collection.account}
                onChange={collection.changeDetails}
            />
            {isEditable && (
                <Button
                    mode="tonal"
                    icon="check-all"
                    label={t("loans.collection.tickAll")}
                    onPress={collection.tickAll}
                />
            )}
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
            subtitle={formatMonth(t, collection.date)}
            footer={isEditable && footer}
        >
            <List
                items={due}
                rowsInView={7}
                keyOf={({ loan }) => originOf(loan)}
                renderItem={({ loan, standing, repaidLater }) => (
                    <CollectionRow
                        loan={loan}
                        standing={standing}
                        repaidLater={repaidLater}
                        mark={amounts[originOf(loan)] ?? ""}
                        error={collection.errorOf(originOf(loan))}
                        onChange={collection.setMark}
                    />
                )}
                header={
                    <>
                        <FailedItemsBanner />
                        {isOfficer && controls}
                    </>
                }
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

const styles = StyleSheet.create({ header: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.xs } });
