import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { fixableFields, fixedBody, type OutboxItem, useAppStore, useOutbox } from "@shg/redux";
import { errorText } from "@shg/translations";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { FormScreen } from "../../components/FormScreen";
import { MissingRecord } from "../../components/MissingRecord";
import { Text } from "../../components/Text";
import { showToast } from "../../components/toast";
import { useFirstRows } from "../../components/use-first-rows";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { commandTitle } from "./command-words";
import { FailureReason } from "./FailureReason";
import { type FixedValues, schemaOf, typedValueOf } from "./fix-form";
import { FixField } from "./FixField";

function FixForm({ item }: { item: OutboxItem }) {
    const { t } = useTranslation();
    const app = useAppStore();
    const navigation = useNavigation();
    const [fields] = useState(() => fixableFields(item.command));
    const drawnFields = useFirstRows(fields, 7);
    const [error, setError] = useState<string>();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(schemaOf(fields)),
        defaultValues: Object.fromEntries(fields.map((field) => [field.name, typedValueOf(field)])),
    });
    const guard = useLeaveGuard(formState.isDirty);

    async function resend(values: FixedValues): Promise<void> {
        setError(undefined);
        const result = await app.resend(item.id, fixedBody(item.command, values));
        if (!navigation.isFocused()) return;
        if (!result.ok) return setError(errorText(t, result.error, app.books()));
        showToast(t("common.saved"));
        guard.allowLeaving();
        navigation.goBack();
    }

    const form = {
        submit: () => void handleSubmit(resend)(),
        isSaving: formState.isSubmitting,
        error,
        dialogs: guard.dialog,
    };
    return (
        <FormScreen title={t("sync.fix")} form={form} save={{ icon: "send-outline", label: t("sync.sendAgain") }}>
            <Text variant="titleMedium">{commandTitle(t, item.command, item.subject)}</Text>
            {item.error && !error && <FailureReason item={item} error={item.error} isOpenGroup />}
            {drawnFields.map((field) => (
                <FixField key={field.name} field={field} control={control} />
            ))}
        </FormScreen>
    );
}

/** The amounts, date, account, name and phone of a failed item, to change and send again. */
export function FixItem({ route }: ScreenProps<"FixItem">) {
    const { t } = useTranslation();
    const items = useOutbox();
    // Held as it was on opening: once resent it leaves the list before this screen has closed.
    const [item] = useState(() => items.find((each) => each.id === route.params.itemId));
    return item ? <FixForm item={item} /> : <MissingRecord title={t("sync.fix")} />;
}
