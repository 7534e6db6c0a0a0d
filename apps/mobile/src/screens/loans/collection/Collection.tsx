import { nameBehind, originOf } from "@shg/core";
import { useBooks, useIsOfficer, useToday } from "@shg/redux";
import { accountName, formatDate, formatMonth } from "@shg/translations";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { CheckRow } from "../../../components/CheckRow";
import { Dialog } from "../../../components/Dialog";
import { AccountInput } from "../../../components/fields/AccountField";
import { DateInput } from "../../../components/fields/DateField";
import { List } from "../../../components/List";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { ValueRow } from "../../../components/ValueRow";
import type { ScreenProps } from "../../../navigation/types";
import { CollectionRow } from "./CollectionRow";
import { useCollection } from "./use-collection";

export function Collection({ navigation }: ScreenProps<"Collection">) {
    const { t } = useTranslation();
    const today = useToday();
    const isOfficer = useIsOfficer();
    const [isChoosing, setChoosing] = useState(false);
    const collection = useCollection(() => {
        if (navigation.isFocused()) navigation.goBack();
    });
    const { due, amounts, account, date, paidCount, fault } = collection;
    const accountLabel = useBooks((books) => accountName(t, account, books), [t, account]);
    const faultyName = useBooks((books) => fault.loan && nameBehind(books, fault.loan), [fault.loan]);
    const booksStartDate = useBooks((books) => books.group.booksStartDate);
    const isEditable = isOfficer && due.length > 0;
    const stopChoosing = () => setChoosing(false);

    const header = (
        <>
            <ValueRow
                label={t("loans.collection.dateAndAccount")}
                value={`${date === today ? t("common.today") : formatDate(t, date)} · ${accountLabel}`}
                onPress={() => setChoosing(true)}
            />
            <CheckRow
                label={t("loans.collection.tickAll")}
                checked={paidCount === due.length}
                onChange={collection.tickAll}
            />
        </>
    );
    const footer = (
        <>
            {fault.text && (
                <Notice tone="error" title={faultyName}>
                    {fault.text}
                </Notice>
            )}
            <ValueRow
                flush
                strong
                testID="collection-total"
                label={t("loans.collection.total", { paid: paidCount, all: due.length })}
                amount={collection.total}
            />
            <Button icon="check" label={t("common.save")} busy={collection.isSaving} onPress={collection.submit} />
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
            {isChoosing && (
                <Dialog
                    title={t("loans.collection.dateAndAccount")}
                    onDismiss={stopChoosing}
                    actions={<Button icon="check" label={t("common.done")} onPress={stopChoosing} />}
                >
                    <DateInput
                        label={t("common.date")}
                        value={date}
                        onChange={collection.setDate}
                        min={booksStartDate}
                    />
                    <AccountInput label={t("common.account")} value={account} onChange={collection.setAccount} />
                </Dialog>
            )}
            {collection.dialog}
        </Screen>
    );
}
