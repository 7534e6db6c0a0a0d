import { useNavigation } from "@react-navigation/native";
import { isSaver, toBringOf } from "@shg/core";
import { useBooks, useMe } from "@shg/redux";
import type { Paise } from "@shg/types";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text, TouchableRipple } from "react-native-paper";
import { Block } from "../../components/Block";
import { Hint } from "../../components/Hint";
import { Icon } from "../../components/Icon";
import { Money } from "../../components/Money";
import { radius, space, useAppTheme } from "../../theme";
import { ToBringRows } from "./ToBringRows";

function Figure({ label, amount }: { label: string; amount: Paise }) {
    return (
        <View style={styles.figure}>
            <Hint>{label}</Hint>
            <Money amount={amount} variant="titleLarge" />
        </View>
    );
}

/** What she has saved, what she owes and what to bring. Nothing for someone who does not save. It has its margins. */
export function MyPosition() {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const me = useMe();
    const toBring = useBooks((books, today) => me && isSaver(me) && toBringOf(books, me, today), [me]);
    if (!me || !toBring) return null;
    return (
        <Block>
            <TouchableRipple
                borderless
                role="button"
                testID="my-position"
                onPress={() => navigation.navigate("MemberProfile", { memberId: me.id })}
                style={[styles.card, { backgroundColor: colors.primaryContainer }]}
            >
                <View style={styles.content}>
                    <View style={styles.figures}>
                        <Figure label={t("members.mine.saved")} amount={toBring.saved} />
                        <Figure label={t("members.mine.owed")} amount={toBring.loanOutstanding} />
                    </View>
                    <Divider style={styles.divider} />
                    <ToBringRows toBring={toBring} />
                    <View style={styles.link}>
                        <Text variant="labelLarge" style={{ color: colors.primary }}>
                            {t("members.mine.open")}
                        </Text>
                        <Icon name="chevron-right" size={20} color={colors.primary} />
                    </View>
                </View>
            </TouchableRipple>
        </Block>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.md },
    content: { paddingHorizontal: space.md, paddingVertical: space.sm },
    figures: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg },
    figure: { flexGrow: 1 },
    divider: { marginVertical: space.xs },
    link: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
});
