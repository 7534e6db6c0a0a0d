import { useNavigation } from "@react-navigation/native";
import { formatRupees, isSaver, memberSummaryOf, openLoansOf, outstandingOf, toBringOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { Member } from "@shg/types";
import { useTranslation } from "react-i18next";
import type { Action } from "../../components/action";
import { Block } from "../../components/Block";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Tile, Tiles } from "../../components/Tiles";
import { ValueRow } from "../../components/ValueRow";
import { ToBringRows } from "./ToBringRows";

/** The top of her passbook. `rejoin` is offered only once she has left. */
export function MemberFigures({ member, rejoin }: { member: Member; rejoin?: Action }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { summary, toBring, loans } = useBooks(
        (books, today) => ({
            summary: memberSummaryOf(books, member, today),
            toBring: toBringOf(books, member, today),
            loans: openLoansOf(books, member.id).map((loan) => ({ loan, outstanding: outstandingOf(books, loan) })),
        }),
        [member]
    );
    const leftOn = member.absences[member.absences.length - 1]?.from;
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
            {(isSaver(member) || toBring.total > 0) && <ToBringRows toBring={toBring} />}
            {loans.map(({ loan, outstanding }) => (
                <ListRow
                    key={loan.id}
                    icon="hand-coin-outline"
                    title={t("members.profile.loanOf", { amount: formatRupees(loan.amount) })}
                    description={formatDate(t, loan.date)}
                    amount={outstanding}
                    amountNote={t("members.profile.loanOutstanding")}
                    onPress={() => navigation.navigate("LoanDetail", { loanId: loan.id })}
                />
            ))}
        </>
    );
}
