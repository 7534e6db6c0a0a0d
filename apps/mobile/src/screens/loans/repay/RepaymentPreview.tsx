import { useIsFocused } from "@react-navigation/native";
import { formatRupees, previewRepayment } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { IsoDate, Loan, Paise } from "@shg/types";
import { Hint } from "../../../components/Hint";
import { Box } from "../../../components/primitives/Box";
import { Text } from "../../../components/Text";
import { useTranslation } from "../../../i18n";
import { useTone } from "../../../theme";
import { splitText } from "../words";

interface Props {
    loan: Loan;
    method: "payment" | "setOff";
    /** Undefined while what is typed cannot be read. */
    amount: Paise | undefined;
    date: IsoDate;
    closeEarly?: boolean;
    isSaving: boolean;
}

/** Where the money would go, pinned above Save unless large text would leave no room for the fields. */
export function RepaymentPreview({ loan, method, amount, date, closeEarly = false, isSaving }: Props) {
    const { t } = useTranslation();
    const errorColor = useTone("error").text;
    const preview = useBooks(
        (books) => (amount && date ? previewRepayment(books, loan, { amount, date, method, closeEarly }) : undefined),
        [loan, method, amount, date, closeEarly]
    );
    // Once it is in the books, this would be the preview of paying the same again.
    const isLeaving = !useIsFocused() || isSaving;
    if (!preview || isLeaving) return null;
    if (!preview.fits) {
        return (
            <Text testID="split" variant="titleSmall" style={{ color: errorColor }}>
                {t("errors.detail.mostPayable", { amount: formatRupees(preview.max) })}
            </Text>
        );
    }
    const { outstandingAfter, droppedInterest } = preview;
    const closing = droppedInterest > 0 ? "loans.repay.closesDropping" : "loans.repay.closes";
    return (
        <Box testID="split">
            <Text variant="titleSmall">{splitText(t, preview)}</Text>
            <Hint>
                {outstandingAfter > 0
                    ? t("loans.repay.outstandingAfter", { amount: formatRupees(outstandingAfter) })
                    : t(closing, { amount: formatRupees(droppedInterest) })}
            </Hint>
        </Box>
    );
}
