import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import type { Action } from "../../components/action";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Box } from "../../components/primitives/Box";
import { Screen, type ScreenProps } from "../../components/Screen";
import { useTranslation } from "../../i18n";
import { useAppTheme } from "../../theme";
import { PinnedRefusal } from "../../components/PinnedRefusal";
import { type Guide, type Step, steps } from "./steps";
import { useFinish } from "./use-finish";

interface Props extends Pick<ScreenProps, "body" | "children" | "footer"> {
    guide: Guide;
    /** Saves what is typed, and then moves to the step. */
    leaveFor: (step: Step) => void;
    form: { isSaving: boolean; error?: string; dialogs: ReactNode };
}

function Progress({ step }: { step: Step }) {
    const { colors } = useAppTheme();
    const colorOf = (position: number) => (position <= steps.indexOf(step) ? colors.primary : colors.surfaceVariant);
    return (
        <Box aria-hidden style={styles.progress}>
            {steps.map((each, position) => (
                <Box key={each} style={[styles.part, { backgroundColor: colorOf(position) }]} />
            ))}
        </Box>
    );
}

function SkipDialog({ onDismiss }: { onDismiss: () => void }) {
    const { t } = useTranslation();
    const { finish, error } = useFinish(null);
    return (
        <ConfirmDialog
            title={t("moveIn.skipTitle")}
            message={t("moveIn.skipBody")}
            confirm={{ icon: "skip-next-outline", label: t("moveIn.skip"), onPress: finish }}
            error={error}
            onDismiss={onDismiss}
        />
    );
}

export function StepScreen({ guide, leaveFor, form, footer, children, body }: Props) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isSkipping, setSkipping] = useState(false);
    const { step, previous, next, isCorrecting } = guide;
    const menu: Action[] = [
        { icon: "pause", label: t("moveIn.later"), onPress: () => navigation.goBack() },
        { icon: "skip-next-outline", label: t("moveIn.skip"), onPress: () => setSkipping(true) },
    ];
    const progress = t("moveIn.progress", { step: steps.indexOf(step) + 1, steps: steps.length });
    return (
        <Screen
            title={t(`moveIn.${step}.title`)}
            subtitle={isCorrecting ? t("moveIn.title") : progress}
            menu={isCorrecting ? undefined : menu}
            onBack={previous && (() => leaveFor(previous))}
            header={!isCorrecting && <Progress step={step} />}
            body={body}
            footer={
                <>
                    <PinnedRefusal>{form.error}</PinnedRefusal>
                    {footer}
                    <Button
                        icon={isCorrecting ? "check" : "arrow-right"}
                        label={t(isCorrecting ? "common.done" : "common.next")}
                        busy={form.isSaving}
                        onPress={() => leaveFor(next)}
                    />
                </>
            }
        >
            {children}
            {form.dialogs}
            {isSkipping && <SkipDialog onDismiss={() => setSkipping(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    progress: { flexDirection: "row", gap: 2 },
    part: { flex: 1, height: 4 },
});
