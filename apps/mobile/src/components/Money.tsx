import { formatRupees } from "@shg/core";
import type { Paise } from "@shg/types";
import { StyleSheet } from "react-native";
import { hasLargeText, type Tone, useTone } from "../theme";
import type { TextVariant } from "../theme/fonts";
import { Text } from "./Text";

export type Flow = "in" | "out";

interface Props {
    amount: Paise;
    /** Gives the sign and the colour. "signed" takes them from the amount, as for a profit. */
    flow?: Flow | "signed";
    /** A colour without a sign, as for an overdue amount. */
    tone?: Tone;
    voided?: boolean;
    alwaysPaise?: boolean;
    variant?: TextVariant;
    testID?: string;
}

export function Money({ amount, flow, tone, voided, alwaysPaise, variant = "titleMedium", testID }: Props) {
    const shown = flow === "out" ? 0 - amount : amount;
    const signed = flow !== undefined && amount !== 0;
    const flowTone = shown > 0 ? "positive" : "error";
    const { text } = useTone(voided ? "neutral" : (tone ?? (signed ? flowTone : "neutral")));
    // At large text sizes a headline figure would break in the middle of its digits.
    const size = hasLargeText && /^(headline|titleLarge)/.test(variant) ? "titleMedium" : variant;
    return (
        <Text variant={size} testID={testID} style={[styles.money, { color: text }, voided && styles.voided]}>
            {formatRupees(shown, { alwaysPaise, signed })}
        </Text>
    );
}

const styles = StyleSheet.create({
    money: { fontVariant: ["tabular-nums"] },
    voided: { textDecorationLine: "line-through" },
});
