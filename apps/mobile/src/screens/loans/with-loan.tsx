import { type Books, loanBehind, nameBehind } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Id, Loan } from "@shg/types";
import type { ComponentType } from "react";
import { MissingRecord } from "../../components/MissingRecord";
import { useTranslation } from "../../i18n";

/** The loan as last corrected. */
export function findLoan(books: Books, id: Id): Loan | undefined {
    const version = books.find("loan", id);
    return version && loanBehind(books, version);
}

interface LoanProps {
    loan: Loan;
    /** Its borrower or lender. */
    party: string;
}

/** A screen about one loan. A pending loan that the server refuses can vanish while the screen is open. */
export function withLoan<Props extends { route: { params: { loanId: Id } } }>(
    Inner: ComponentType<Props & LoanProps>
): ComponentType<Props> {
    return function WithLoan(props: Props) {
        const { t } = useTranslation();
        const { loanId } = props.route.params;
        const found = useBooks(
            (books) => {
                const loan = findLoan(books, loanId);
                return loan && { loan, party: nameBehind(books, loan) };
            },
            [loanId]
        );
        return found ? <Inner {...props} {...found} /> : <MissingRecord title={t("loans.loan")} />;
    };
}
