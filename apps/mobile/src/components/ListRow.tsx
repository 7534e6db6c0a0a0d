import type { Id, Paise } from "@shg/types";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { hasLargeText, space, type Tone, useTone } from "../theme";
import { Hint } from "./Hint";
import { Icon, type IconName } from "./Icon";
import { type Flow, Money } from "./Money";
import { BadgeIfPending } from "./PendingBadge";
import { Box } from "./primitives/Box";
import { Touchable } from "./primitives/Touchable";
import { Text } from "./Text";

export interface ListRowProps {
    icon?: IconName;
    iconTone?: Tone;
    title: string;
    description?: string;
    amount?: Paise;
    flow?: Flow | "signed";
    /** Under the amount, such as a running balance. */
    amountNote?: string;
    /** Gives the row a "pending" badge while that record is unsent. */
    recordId?: Id;
    /** Strikes the row through and shows why. */
    voidReason?: string;
    /** Badges or further lines under the description. */
    children?: ReactNode;
    /** At the right edge. It must not be tappable if the row is. */
    trailing?: ReactNode;
    onPress?: () => void;
    testID?: string;
}

export function ListRow(props: ListRowProps) {
    const { icon, iconTone, title, description, amount, flow, amountNote, recordId, voidReason, onPress } = props;
    const { t } = useTranslation();
    const voided = voidReason !== undefined;
    const iconColor = useTone(iconTone ?? "info").text;
    const errorColor = useTone("error").text;

    const figures = amount !== undefined && (
        <Box style={!hasLargeText && styles.figures}>
            <Money amount={amount} flow={flow} voided={voided} />
            {amountNote ? (
                <Text variant="bodySmall" style={!hasLargeText && styles.note}>
                    {amountNote}
                </Text>
            ) : null}
        </Box>
    );
    const content = (
        <Box style={styles.row} testID={props.testID}>
            {icon && <Icon name={icon} color={voided ? undefined : iconColor} />}
            <Box style={styles.words}>
                <Text variant="bodyLarge" style={voided && styles.voided}>
                    {title}
                </Text>
                {description ? <Hint>{description}</Hint> : null}
                {hasLargeText && figures}
                {voided && (
                    <Text variant="bodyMedium" style={{ color: errorColor }}>
                        {t("common.voided", { reason: voidReason })}
                    </Text>
                )}
                {props.children}
                {recordId !== undefined && <BadgeIfPending recordId={recordId} />}
            </Box>
            {!hasLargeText && figures}
            {props.trailing}
        </Box>
    );
    return onPress ? (
        <Touchable role="button" onPress={onPress}>
            {content}
        </Touchable>
    ) : (
        content
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        minHeight: 56,
        paddingHorizontal: space.lg,
        paddingVertical: 6,
    },
    words: { flex: 1 },
    figures: { alignItems: "flex-end", maxWidth: "45%" },
    note: { textAlign: "right" },
    voided: { textDecorationLine: "line-through" },
});
