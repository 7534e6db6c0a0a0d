import { useNavigation } from "@react-navigation/native";
import { formatRupees } from "@shg/core";
import { useIsAnyPending } from "@shg/redux";
import type { IsoMonth, Member } from "@shg/types";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Box } from "../../components/primitives/Box";
import { Touchable } from "../../components/primitives/Touchable";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { hasLargeText, radius, space, TOUCH_TARGET, useAppTheme } from "../../theme";
import { RowNotes } from "./RowNotes";
import { StatusMark } from "./StatusMark";
import { useSheetLine } from "./use-sheet-line";

interface Props {
    member: Member;
    month: IsoMonth;
    canEdit: boolean;
    onOpen: (member: Member) => void;
}

/** The name ticks the month; the amount beside it opens everything else. */
export const SheetRow = memo(function SheetRow({ member, month, canEdit, onOpen }: Props) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const { line, entries, draft, toggle } = useSheetLine(member, month);
    const isPending = useIsAnyPending(entries.map(({ id }) => id));
    const isPaying = line.plan.saving > 0;
    const canTick = canEdit && (line.remaining > 0 || isPaying);

    function press(): void {
        if (!canEdit) navigation.navigate("MemberProfile", { memberId: member.id });
        // A stray tap must not wipe an amount that she typed.
        else if (!canTick || typeof draft.saving === "number") onOpen(member);
        else toggle();
    }

    const tint = line.plan.payments.length > 0 ? colors.elevation.level2 : undefined;
    return (
        <Box testID="sheet-row" style={[styles.row, { borderColor: colors.outlineVariant, backgroundColor: tint }]}>
            <Touchable
                role={canTick ? "checkbox" : "button"}
                aria-checked={canTick ? isPaying : undefined}
                onPress={press}
                style={styles.main}
            >
                <Box style={styles.content}>
                    {canTick ? (
                        <Icon
                            name={isPaying ? "checkbox-marked" : "checkbox-blank-outline"}
                            size={28}
                            color={isPaying ? colors.primary : undefined}
                        />
                    ) : (
                        <StatusMark status={line.status} size={28} />
                    )}
                    <Box style={styles.words}>
                        <Text variant="bodyLarge">{member.name}</Text>
                        <RowNotes line={line} isPending={isPending} />
                    </Box>
                </Box>
            </Touchable>
            {canEdit && (
                <Touchable
                    borderless
                    role="button"
                    aria-label={`${t("savings.row.change", { name: member.name })} ${formatRupees(line.plan.total)}`}
                    onPress={() => onOpen(member)}
                    style={[styles.amount, { borderColor: colors.outlineVariant }]}
                >
                    <Box style={styles.amountContent}>
                        <Text
                            variant={line.plan.total > 0 ? "titleMedium" : "bodyLarge"}
                            style={{ color: colors.primary }}
                        >
                            {line.plan.total > 0 ? formatRupees(line.plan.total) : "₹"}
                        </Text>
                        <Icon name="pencil-outline" size={18} color={colors.primary} />
                    </Box>
                </Touchable>
            )}
        </Box>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: hasLargeText ? "column" : "row", borderTopWidth: StyleSheet.hairlineWidth },
    main: { flexGrow: 1, flexShrink: 1 },
    content: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        minHeight: 60,
        paddingLeft: space.lg,
        paddingRight: space.sm,
        paddingVertical: space.xs,
    },
    words: { flex: 1 },
    amount: {
        alignSelf: hasLargeText ? "flex-end" : "center",
        justifyContent: "center",
        minWidth: 88,
        minHeight: TOUCH_TARGET,
        marginRight: space.lg,
        marginVertical: space.xs,
        borderWidth: 1,
        borderRadius: radius.sm,
    },
    amountContent: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        gap: space.xs,
        paddingHorizontal: space.sm,
    },
});
