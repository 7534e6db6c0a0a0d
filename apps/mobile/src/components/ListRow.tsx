import type { Id, Paise } from "@shg/types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { hasLargeText, space, type Tone, useTone } from "../theme";
import { Hint } from "./Hint";
import { Icon, type IconName } from "./Icon";
import { type Flow, Money } from "./Money";
import { PendingBadge } from "./PendingBadge";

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
        <View style={!hasLargeText && styles.figures}>
            <Money amount={amount} flow={flow} voided={voided} />
            {amountNote ? (
                <Text variant="bodySmall" style={!hasLargeText && styles.note}>
                    {amountNote}
                </Text>
            ) : null}
        </View>
    );
    const content = (
        <View style={styles.row} testID={props.testID}>
            {icon && <Icon name={icon} color={voided ? undefined : iconColor} />}
            <View style={styles.words}>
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
                {recordId !== undefined && <PendingBadge recordId={recordId} />}
            </View>
            {!hasLargeText && figures}
            {props.trailing}
        </View>
    );
    return onPress ? (
        <TouchableRipple role="button" onPress={onPress}>
            {content}
        </TouchableRipple>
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
