import { useNavigation } from "@react-navigation/native";
import { formatRupees } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { BankAccount } from "@shg/types";
import { useState } from "react";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { useSave } from "../../forms/use-save";
import { useTranslation } from "../../i18n";

export function CloseOrReopen({ account: { id, closed } }: { account: BankAccount }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const balance = useBooks((books) => books.balance(id), [id]);
    const { save, error } = useSave();
    const [isAsking, setAsking] = useState(false);
    const toggle = async () => {
        if (!(await save({ name: "editBankAccount", params: { id }, body: { closed: !closed } }))) return;
        setAsking(false);
        navigation.goBack();
    };

    if (closed) {
        return (
            <>
                <Button
                    mode="outlined"
                    icon="lock-open-outline"
                    label={t("accounts.form.reopen")}
                    onPress={() => void toggle()}
                />
                {error ? <Notice tone="error">{error}</Notice> : null}
            </>
        );
    }
    if (balance !== 0) return <Hint>{t("accounts.form.closeAtZero", { amount: formatRupees(balance) })}</Hint>;
    const close = { icon: "lock-outline", label: t("accounts.form.close"), destructive: true } as const;
    return (
        <>
            <Button {...close} mode="outlined" onPress={() => setAsking(true)} />
            {isAsking && (
                <ConfirmDialog
                    title={t("accounts.form.closeTitle")}
                    message={t("accounts.form.closeBody")}
                    confirm={{ ...close, onPress: () => void toggle() }}
                    error={error}
                    onDismiss={() => setAsking(false)}
                />
            )}
        </>
    );
}
