import { duplicateText, sameAgainText } from "@shg/translations";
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
    const actions = (
        <>
            <Button mode="outlined" icon="plus" label={t("common.duplicate.recordToo")} onPress={onRecordToo} />
            <Button icon="check" label={sameAgainText(t, error)} onPress={onSame} />
        </>
    );
    return (
        <Dialog title={t("common.duplicate.title")} onDismiss={onDismiss} actions={actions}>
            {error.duplicates?.map((duplicate) => (
                <Text key={duplicate.id} variant="bodyLarge">
                    {duplicateText(t, duplicate)}
                </Text>
            ))}
        </Dialog>
    );
}
