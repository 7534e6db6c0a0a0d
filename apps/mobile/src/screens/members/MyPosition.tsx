import { useNavigation } from "@react-navigation/native";
import { isSaver, toBringOf } from "@shg/core";
import { useBooks, useMe } from "@shg/redux";
import type { Paise } from "@shg/types";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { Block } from "../../components/Block";
import { Hint } from "../../components/Hint";
import { Icon } from "../../components/Icon";
import { Money } from "../../components/Money";
import { Box } from "../../components/primitives/Box";
import { Touchable } from "../../components/primitives/Touchable";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { radius, space, useAppTheme } from "../../theme";
import { ToBringRows } from "./ToBringRows";

function Figure({ label, amount }: { label: string; amount: Paise }) {
    return (
        <Box style={styles.figure}>
            <Hint>{label}</Hint>
            <Money amount={amount} variant="titleLarge" />
        </Box>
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
            <Touchable
                borderless
                role="button"
                testID="my-position"
                onPress={() => navigation.navigate("MemberProfile", { memberId: me.id })}
                style={[styles.card, { backgroundColor: colors.primaryContainer }]}
            >
                <Box style={styles.content}>
                    <Box style={styles.figures}>
                        <Figure label={t("members.mine.saved")} amount={toBring.saved} />
                        <Figure label={t("members.mine.owed")} amount={toBring.loanOutstanding} />
                    </Box>
                    <Divider style={styles.divider} />
                    <ToBringRows toBring={toBring} />
                    <Box style={styles.link}>
                        <Text variant="labelLarge" style={{ color: colors.primary }}>
                            {t("members.mine.open")}
                        </Text>
                        <Icon name="chevron-right" size={20} color={colors.primary} />
                    </Box>
                </Box>
            </Touchable>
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
