import { formatRupees } from "@shg/core";
import { formatDate } from "@shg/translations";
import type { ErrorBody } from "@shg/types";
import { useTranslation } from "../i18n";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

interface Props {
    /** A `possible_duplicate` refusal. */
    error: ErrorBody;
    onSame: () => void;
    onRecordToo: () => void;
    onDismiss: () => void;
}

export function DuplicateDialog({ error, onSame, onRecordToo, onDismiss }: Props) {
    const { t } = useTranslation();
    const duplicates = error.duplicates ?? [];
    const isPayment = duplicates.some((duplicate) => duplicate.amount !== undefined);
    const actions = (
        <>
            <Button mode="outlined" icon="plus" label={t("common.duplicate.recordToo")} onPress={onRecordToo} />
            <Button
                icon="check"
                label={t(isPayment ? "common.duplicate.samePayment" : "common.duplicate.sameRecord")}
                onPress={onSame}
            />
        </>
    );
    return (
        <Dialog title={t("common.duplicate.title")} onDismiss={onDismiss} actions={actions}>
            {duplicates.map(({ id, authorName: name, date, amount }) => (
                <Text key={id} variant="bodyLarge">
                    {amount === undefined
                        ? t("common.duplicate.record", { name, date: formatDate(t, date) })
                        : t("common.duplicate.payment", {
                              name,
                              date: formatDate(t, date),
                              amount: formatRupees(amount),
                          })}
                </Text>
            ))}
        </Dialog>
    );
}
