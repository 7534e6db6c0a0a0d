import { toAsciiDigits } from "@shg/core";
import { useAppStore } from "@shg/redux";
import { useState } from "react";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { Input } from "../../components/fields/Input";
import { FormError } from "../../components/FormError";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { showToast } from "../../components/toast";
import { phoneText } from "../../forms/typed";
import { useTranslation } from "../../i18n";
import { useSignInRequest } from "./use-sign-in-request";

const CODE_LENGTH = 6;
const digitsOf = (text: string) => toAsciiDigits(text).replace(/\D/g, "");

interface Props {
    phone: string;
    onChangeNumber: () => void;
    onSignedIn: () => void;
}

export function CodeStep({ phone, onChangeNumber, onSignedIn }: Props) {
    const { t } = useTranslation();
    const app = useAppStore();
    const [code, setCode] = useState("");
    const [isIncomplete, setIncomplete] = useState(false);
    const check = useSignInRequest();
    const resend = useSignInRequest();

    async function verify(text: string) {
        const isWhole = digitsOf(text).length === CODE_LENGTH;
        setIncomplete(!isWhole);
        if (isWhole && (await check.run(() => app.verifyCode(phone, digitsOf(text))))) onSignedIn();
    }
    function type(text: string) {
        setCode(text);
        setIncomplete(false);
        if (check.code === "code_incorrect") check.clear();
        if (digitsOf(text).length === CODE_LENGTH && !check.mustWait) void verify(text);
    }
    async function sendAgain() {
        if (!(await resend.run(() => app.requestCode(phone)))) return;
        type("");
        showToast(t("auth.resent"));
    }

    const wrongCode = check.code === "code_incorrect" ? check.message : undefined;
    const failure = wrongCode ? undefined : check.message;
    const footer = (
        <Button
            icon={failure ? "refresh" : "login"}
            label={t(failure ? "common.retry" : "auth.signIn")}
            busy={check.isBusy}
            disabled={check.mustWait}
            onPress={() => void verify(code)}
        />
    );
    return (
        <Screen title={t("auth.title")} onBack={onChangeNumber} footer={footer}>
            <Block>
                <Text variant="bodyLarge">{t("auth.codeSent", { phone: phoneText(phone) })}</Text>
                <Input
                    autoFocus
                    label={t("auth.code")}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    value={code}
                    onChange={type}
                    onSubmit={() => void verify(code)}
                    error={isIncomplete ? t("auth.codeLength") : wrongCode}
                />
                {failure ? <FormError>{failure}</FormError> : null}
                {resend.message ? <FormError>{resend.message}</FormError> : null}
            </Block>
            <Block row>
                <Button
                    mode="outlined"
                    icon="message-text-outline"
                    label={t("auth.resend")}
                    busy={resend.isBusy}
                    disabled={resend.mustWait}
                    onPress={() => void sendAgain()}
                />
                <Button mode="text" icon="pencil-outline" label={t("auth.changeNumber")} onPress={onChangeNumber} />
            </Block>
        </Screen>
    );
}
