import { formatRupees } from "@shg/core";
import { useBooks } from "@shg/redux";
import { accountName } from "@shg/translations";
import type { AccountId } from "@shg/types";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "../../i18n";
import type { Option } from "../option";
import { ChoiceInput } from "./ChoiceField";
import type { FrameProps } from "./FieldFrame";
import { memoField } from "./memo-field";
import { type FieldProps, useField } from "./use-field";

interface Offer {
    /** Leaves an account out, as cash is from the bank side of a transfer. */
    except?: AccountId;
    /** Further choices after the accounts. */
    more?: readonly Option[];
}

interface InputProps extends Offer, FrameProps {
    label: string;
    value: AccountId;
    onChange: (accountId: AccountId) => void;
}

/** Cash or an open bank account, each with its balance. It belongs to no form. */
export function AccountInput({ except, more, ...props }: InputProps) {
    const { t } = useTranslation();
    const options = useBooks(
        (books) => {
            const open = [...books.bankAccounts.values()]
                .filter((account) => !account.closed)
                .map((account) => account.id);
            return ["cash", ...open].map((id) => ({
                value: id,
                label: accountName(t, id, books),
                description: formatRupees(books.balance(id)),
            }));
        },
        [t]
    );
    return (
        <ChoiceInput {...props} options={[...options.filter((option) => option.value !== except), ...(more ?? [])]} />
    );
}

export const AccountField = memoField(function AccountField<Values extends FieldValues, Output>({
    except,
    more,
    ...props
}: FieldProps<Values, Output> & Offer) {
    return <AccountInput {...useField(props)} except={except} more={more} />;
});
