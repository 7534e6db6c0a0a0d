import { borrowerFiguresOf, formatRupees, isSaver } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Member } from "@shg/types";
import { useWatch } from "react-hook-form";
import { MemberField } from "../../../components/fields/MemberField";
import { Notice } from "../../../components/Notice";
import { useTranslation } from "../../../i18n";
import type { LoanControl, LoanKind } from "./loan-fields";

/** The member, with what she has saved and what she already owes. */
export function BorrowerField({ control, kind: { isOpening, earlier } }: { control: LoanControl; kind: LoanKind }) {
    const { t } = useTranslation();
    const memberId = useWatch({ control, name: "memberId" });
    const booksStartDate = useBooks((books) => books.group.booksStartDate);
    const figures = useBooks(
        (books, today) => (memberId ? borrowerFiguresOf(books, memberId, today, earlier) : undefined),
        [memberId, earlier]
    );
    const mayBorrow = (member: Member) =>
        member.id === earlier?.memberId || (isSaver(member) && (!isOpening || member.joinDate <= booksStartDate));
    const hint =
        figures &&
        t(figures.outstanding > 0 ? "loans.form.borrowerOwes" : "loans.form.borrower", {
            savings: formatRupees(figures.savings),
            owed: formatRupees(figures.outstanding),
        });
    return (
        <>
            <MemberField control={control} name="memberId" label={t("common.member")} hint={hint} include={mayBorrow} />
            {figures && figures.overdueAmount > 0 && (
                <Notice tone="warning">
                    {t("loans.form.borrowerLate", { amount: formatRupees(figures.overdueAmount) })}
                </Notice>
            )}
        </>
    );
}
