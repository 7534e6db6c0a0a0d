import { zodResolver } from "@hookform/resolvers/zod";
import { useAppStore, useSession } from "@shg/redux";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import * as z from "zod";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { PhoneField, TextField } from "../../components/fields/TextField";
import { FormError } from "../../components/FormError";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { Box } from "../../components/primitives/Box";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { phoneText, typed } from "../../forms/typed";
import { useTranslation } from "../../i18n";
import { server } from "../../platform/server";
import { hasLargeText, space } from "../../theme";
import { LanguageChoice } from "./LanguageChoice";
import { Logo } from "./Logo";
import { useSignInRequest } from "./use-sign-in-request";

const schema = z.object({ phone: typed.phone(), address: z.string() });

export function PhoneStep({ initialPhone, onSent }: { initialPhone: string; onSent: (phone: string) => void }) {
    const { t } = useTranslation();
    const app = useAppStore();
    const { user, serverAddress } = useSession();
    const request = useSignInRequest();
    const [asksAddress, setAsksAddress] = useState(server.canChange && serverAddress === "");
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(schema),
        defaultValues: { phone: phoneText(initialPhone), address: serverAddress },
    });

    const send = handleSubmit(async ({ phone, address }) => {
        const isSent = await request.run(async () => {
            const addressed = asksAddress ? await app.setServerAddress(address) : undefined;
            return addressed?.ok === false ? addressed : app.requestCode(phone);
        });
        if (isSent) onSent(phone);
    });
    const submit = () => void send();
    const canRetry = request.message !== undefined && !request.mustWait;
    const footer = (
        <Button
            icon={canRetry ? "refresh" : "message-text-outline"}
            label={t(canRetry ? "common.retry" : "auth.sendCode")}
            busy={request.isBusy}
            disabled={request.mustWait}
            onPress={submit}
        />
    );

    return (
        <Screen title={t("auth.title")} footer={footer}>
            {!user && (
                <Box style={styles.welcome}>
                    {/* With large text, the languages must still be on the first screen. */}
                    {!hasLargeText && <Logo size={88} />}
                    <Text variant={hasLargeText ? "titleMedium" : "headlineSmall"} style={styles.name}>
                        {t("common.appName")}
                    </Text>
                    {!hasLargeText && <Hint centred>{t("auth.tagline")}</Hint>}
                    <LanguageChoice />
                </Box>
            )}
            <Block>
                {user && <Notice>{t("auth.expired")}</Notice>}
                <PhoneField
                    control={control}
                    name="phone"
                    label={t("auth.phone")}
                    hint={t("auth.phoneHint")}
                    autoComplete="tel"
                    editable={!user}
                    onSubmit={submit}
                />
                {asksAddress && (
                    <TextField
                        control={control}
                        name="address"
                        label={t("auth.server")}
                        hint={t("auth.serverHint")}
                        placeholder="https://"
                        inputMode="url"
                        autoCapitalize="none"
                        autoCorrect={false}
                        onSubmit={submit}
                    />
                )}
                {request.message ? <FormError>{request.message}</FormError> : null}
                {server.canChange && !asksAddress && !user && (
                    <Button
                        mode="text"
                        icon="server-network"
                        label={t("auth.changeServer")}
                        onPress={() => setAsksAddress(true)}
                    />
                )}
            </Block>
        </Screen>
    );
}

const styles = StyleSheet.create({
    welcome: { alignItems: "center", gap: space.sm, padding: space.lg },
    name: { textAlign: "center" },
});
