import { formatRupees, type Passbook as Pages, type PassbookLine, passbookOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { Id } from "@shg/types";
import type { ReactNode } from "react";
import { Block } from "../../components/Block";
import { Hint } from "../../components/Hint";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { Subheading } from "../../components/Subheading";
import { useTranslation } from "../../i18n";
import { EntryRow } from "../entries/EntryRow";
import { UnsentNotes } from "../sync/UnsentNotes";

/** The sign is that of her savings, not of the group's cash: repaying a loan makes her no richer. */
function Line({ line: { entry, savingsChange, loanChange, savings, loan } }: { line: PassbookLine }) {
    const { t } = useTranslation();
    const balances = [
        t("members.passbook.savings", { amount: formatRupees(savings) }),
        (loan > 0 || loanChange !== 0) && t("members.passbook.loan", { amount: formatRupees(loan) }),
    ];
    return (
        <EntryRow
            hideWho
            entry={entry}
            flow={savingsChange === 0 ? "none" : savingsChange > 0 ? "in" : "out"}
            amountNote={entry.void ? undefined : balances.filter(Boolean).join("\n")}
        />
    );
}

function Opening({ opening: { date, savings, arrears } }: Pick<Pages, "opening">) {
    const { t } = useTranslation();
    const unpaid = arrears > 0 && t("moveIn.savings.unpaid", { amount: formatRupees(arrears) });
    return (
        <ListRow
            icon="book-open-variant"
            title={t("members.fields.openingSavings")}
            description={[formatDate(t, date), unpaid].filter(Boolean).join(" · ")}
            amount={savings}
        />
    );
}

/** Newest first, down to her opening figures. */
export function Passbook({ memberId, header }: { memberId: Id; header: ReactNode }) {
    const { t } = useTranslation();
    const { opening, lines } = useBooks(
        (books) => {
            const passbook = passbookOf(books, memberId);
            return { opening: passbook.opening, lines: passbook.lines.reverse() };
        },
        [memberId]
    );
    const nothingYet = lines.length === 0 && (
        <Block>
            <Hint>{t("members.passbook.empty")}</Hint>
        </Block>
    );
    return (
        <List
            items={lines}
            rowsInView={5}
            keyOf={({ entry }) => entry.id}
            renderItem={(line) => <Line line={line} />}
            header={
                <>
                    {header}
                    <UnsentNotes />
                    <Subheading>{t("members.passbook.entries")}</Subheading>
                </>
            }
            footer={opening.savings > 0 || opening.arrears > 0 ? <Opening opening={opening} /> : nothingYet || null}
        />
    );
}
