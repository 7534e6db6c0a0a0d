import { useNavigation } from "@react-navigation/native";
import { accountBehind, batchKindOf, loanBehind, memberBehind, nameBehind, splitOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { describeCheck, formatDate, placeName } from "@shg/translations";
import type { Entry } from "@shg/types";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import { isWriteOff, noteLabelOf } from "./field-labels";

/** An entry's label and value rows, each leading on to what it names. */
export function EntryFacts({ entry }: { entry: Entry }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { batchId } = entry;
    const { name, memberId, loan, split, batchKind, account, destination } = useBooks(
        (books) => {
            const accountId = accountBehind(entry);
            return {
                name: nameBehind(books, entry),
                memberId: memberBehind(books, entry),
                loan: loanBehind(books, entry),
                split: entry.kind === "repayment" && !entry.void && !isWriteOff(entry) && splitOf(books, entry),
                batchKind: batchId && batchKindOf(books, batchId),
                account: accountId ? placeName(t, books, accountId) : t("entries.detail.noMoney"),
                destination: entry.kind === "transfer" && placeName(t, books, entry.to),
            };
        },
        [t, entry]
    );
    return (
        <>
            {memberId && (
                <ValueRow
                    label={t("common.member")}
                    value={name}
                    onPress={() => navigation.navigate("MemberProfile", { memberId })}
                />
            )}
            {loan?.direction === "received" && <ValueRow label={t("entries.field.lenderName")} value={name} />}
            {entry.kind === "activityEntry" && (
                <ValueRow
                    label={t("entries.field.activityId")}
                    value={name}
                    onPress={() => navigation.navigate("ActivityDetail", { activityId: entry.activityId })}
                />
            )}
            <ValueRow label={t("common.date")} value={formatDate(t, entry.date)} />
            <ValueRow label={t(destination ? "entries.field.from" : "common.account")} value={account} />
            {destination && <ValueRow label={t("entries.field.to")} value={destination} />}
            {entry.kind === "balanceCheck" && (
                <>
                    <ValueRow label={t("accounts.check.books")} amount={entry.expected} />
                    <ValueRow label={t("accounts.check.real")} value={describeCheck(t, entry)} />
                </>
            )}
            {split && (
                <>
                    <ValueRow label={t("entries.detail.interest")} amount={split.interest} />
                    <ValueRow label={t("entries.detail.principal")} amount={split.principal} />
                </>
            )}
            {entry.kind === "repayment" && entry.closeEarly && (
                <ValueRow label={t("entries.field.closeEarly")} value={t("entries.value.yes")} />
            )}
            {entry.note !== "" && <ValueRow label={t(noteLabelOf(entry))} value={entry.note} />}
            {loan && (
                <ValueRow
                    label={t("entries.detail.seeLoan")}
                    amount={loan.amount}
                    onPress={() => navigation.navigate("LoanDetail", { loanId: loan.id })}
                />
            )}
            {batchId && batchKind && (
                <ValueRow
                    label={t("entries.detail.partOf")}
                    value={t(`entries.batch.${batchKind}`)}
                    onPress={() => navigation.navigate("BatchDetail", { batchId })}
                />
            )}
        </>
    );
}
