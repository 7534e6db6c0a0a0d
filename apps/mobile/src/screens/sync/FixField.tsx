import { type FixableField, subjectOf, useBooks } from "@shg/redux";
import { formatShortMonth } from "@shg/translations";
import type { Control } from "react-hook-form";
import { AccountField } from "../../components/fields/AccountField";
import { DateField } from "../../components/fields/DateField";
import { AmountField, PhoneField, TextField } from "../../components/fields/TextField";
import { useTranslation } from "../../i18n";
import type { FixedValues } from "./fix-form";

interface Props {
    field: FixableField;
    control: Control<Record<string, string>, unknown, FixedValues>;
}

export function FixField({ field: { name, type, label, rowOf, month }, control }: Props) {
    const { t } = useTranslation();
    const subject = useBooks((books) => subjectOf(books, books.record(rowOf ?? "")), [rowOf]);
    const words = [subject, t(`sync.field.${label}`), month && formatShortMonth(t, month)];
    const props = { control, name, label: words.filter(Boolean).join(" · ") };
    if (type === "date") return <DateField {...props} />;
    if (type === "account") return <AccountField {...props} />;
    if (type === "name") return <TextField {...props} />;
    if (type === "phone") return <PhoneField {...props} optional />;
    return <AmountField {...props} />;
}
