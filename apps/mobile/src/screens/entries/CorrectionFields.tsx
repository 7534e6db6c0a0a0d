import { CREDITED_TO_SAVINGS, fieldsOfEntry, isStanding, loanBehind } from "@shg/core";
import { useBooks } from "@shg/redux";
import { fieldName, loanName } from "@shg/translations";
import { activityEntryTypeSchema, contributionTypeSchema, type Entry } from "@shg/types";
import type { Control } from "react-hook-form";
import { AccountField } from "../../components/fields/AccountField";
import { CheckboxField } from "../../components/fields/CheckboxField";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { DateField } from "../../components/fields/DateField";
import { MemberField } from "../../components/fields/MemberField";
import { MonthField } from "../../components/fields/MonthField";
import { SelectField } from "../../components/fields/SelectField";
import { AmountField, CountField, TextField } from "../../components/fields/TextField";
import { useTranslation } from "../../i18n";
import type { CorrectionValues, TypedCorrection } from "./correction-form";
import { amountLabelOf, hasReasonAsNote, noteLabelOf } from "./field-labels";
import { offeredCategories } from "./offered-categories";

interface Props {
    entry: Entry;
    control: Control<TypedCorrection, unknown, CorrectionValues>;
}

/** One input for each field that this kind of entry has. */
export function CorrectionFields({ entry, control }: Props) {
    const { t } = useTranslation();
    const fields = fieldsOfEntry(entry);
    const { booksStartDate, loans, activities } = useBooks(
        (books) => {
            const direction = loanBehind(books, entry)?.direction;
            return {
                booksStartDate: books.group.booksStartDate,
                // Those that it could have been meant for.
                loans: [...books.loans]
                    .filter(([, loan]) => isStanding(loan) && loan.direction === direction)
                    .filter(([id]) => id === fields.loanId || (books.replayOf(id)?.account.outstanding ?? 0) > 0)
                    .map(([id]) => ({ value: id, label: loanName(t, books, id) })),
                activities: [...books.activities.values()].map(({ id, name }) => ({ value: id, label: name })),
            };
        },
        [t, entry]
    );
    const types = (entry.kind === "contribution" ? contributionTypeSchema : activityEntryTypeSchema).options;
    const categories =
        entry.kind === "deposit" || entry.kind === "withdrawal"
            ? [...new Set([...offeredCategories[entry.kind], entry.category])]
            : [];
    const toSavings = { value: CREDITED_TO_SAVINGS, label: t("entries.correct.toSavings") };
    const bind = (name: keyof TypedCorrection) => ({ control, name, label: fieldName(t, name) });
    return (
        <>
            {"amount" in fields && <AmountField {...bind("amount")} label={t(amountLabelOf(entry))} />}
            {/* The amount is what is usually wrong, and the reason is always asked: both fit the first screen. */}
            <TextField control={control} name="reason" label={t("entries.correct.reason")} />
            {"memberId" in fields && <MemberField {...bind("memberId")} />}
            {"loanId" in fields && <SelectField {...bind("loanId")} options={loans} />}
            {"activityId" in fields && <SelectField {...bind("activityId")} options={activities} />}
            {"type" in fields && (
                <ChoiceField
                    {...bind("type")}
                    options={types.map((value) => ({ value, label: t(`entries.choice.${value}`) }))}
                />
            )}
            {"category" in fields && (
                <SelectField
                    {...bind("category")}
                    options={categories.map((value) => ({ value, label: t(`entries.category.${value}`) }))}
                />
            )}
            {"month" in fields && <MonthField {...bind("month")} />}
            {"index" in fields && <CountField {...bind("index")} />}
            <DateField {...bind("date")} min={booksStartDate} />
            {"account" in fields && (
                <AccountField {...bind("account")} more={entry.kind === "profitShare" ? [toSavings] : []} />
            )}
            {"from" in fields && <AccountField {...bind("from")} />}
            {"to" in fields && <AccountField {...bind("to")} />}
            {"closeEarly" in fields && <CheckboxField {...bind("closeEarly")} />}
            <TextField {...bind("note")} label={t(noteLabelOf(entry))} optional={!hasReasonAsNote(entry)} />
        </>
    );
}
