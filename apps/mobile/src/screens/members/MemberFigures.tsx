import { useNavigation } from "@react-navigation/native";
import { formatRupees, isSaver, memberSummaryOf, openLoansOf, outstandingOf, toBringOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { Member } from "@shg/types";
import { StyleSheet } from "react-native";
import type { Action } from "../../components/action";
import { Block } from "../../components/Block";
import { Notice } from "../../components/Notice";
import { Box } from "../../components/primitives/Box";
import { Tile, Tiles } from "../../components/Tiles";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import { radius, space, useAppTheme } from "../../theme";
import { ToBringRows } from "./ToBringRows";

/** The top of her passbook. `rejoin` is offered only once she has left. */
export function MemberFigures({ member, rejoin }: { member: Member; rejoin?: Action }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const { summary, toBring, loans } = useBooks(
        (books, today) => ({
            summary: memberSummaryOf(books, member, today),
            toBring: toBringOf(books, member, today),
            loans: openLoansOf(books, member.id).map((loan) => ({ loan, outstanding: outstandingOf(books, loan) })),
        }),
        [member]
    );
    const leftOn = member.absences.at(-1)?.from;
    return (
        <>
            {!member.active && (
                <Block>
                    <Notice icon="account-off-outline" action={rejoin}>
                        {leftOn ? t("members.profile.leftOn", { date: formatDate(t, leftOn) }) : t("members.hasLeft")}
                    </Notice>
                </Block>
            )}
            <Tiles>
                <Tile label={t("members.profile.saved")} amount={summary.saved} testID="member-saved" />
                <Tile
                    label={t("members.profile.loanOutstanding")}
                    amount={summary.loanOutstanding}
                    tone={!member.active && summary.loanOutstanding > 0 ? "error" : undefined}
                    testID="member-owes"
                />
            </Tiles>
            <ValueRow label={t("members.profile.penaltiesPaid")} amount={summary.penaltiesPaid} />
            {loans.map(({ loan, outstanding }) => (
                <ValueRow
                    key={loan.id}
                    label={t("members.profile.leftOfLoan", { amount: formatRupees(loan.amount) })}
                    amount={outstanding}
                    onPress={() => navigation.navigate("LoanDetail", { loanId: loan.id })}
                />
            ))}
            {(isSaver(member) || toBring.total > 0) && (
                <Block>
                    <Box style={[styles.toBring, { backgroundColor: colors.primaryContainer }]}>
                        <ToBringRows toBring={toBring} />
                    </Box>
                </Block>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    toBring: { borderRadius: radius.md, paddingHorizontal: space.md, paddingVertical: space.sm },
});
