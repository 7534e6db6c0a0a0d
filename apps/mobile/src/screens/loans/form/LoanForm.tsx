import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import { type Loan, type LoanDirection, loanDirectionSchema } from "@shg/types";
import { useMemo, useState } from "react";
import { Chips } from "../../../components/Chips";
import { TextField } from "../../../components/fields/TextField";
import { FormScreen } from "../../../components/FormScreen";
import { Later } from "../../../components/Later";
import { MissingRecord } from "../../../components/MissingRecord";
import { Notice } from "../../../components/Notice";
import { useCommandForm } from "../../../forms/use-command-form";
import { useTranslation } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/types";
import { hasLargeText } from "../../../theme";
import { findLoan } from "../with-loan";
import { BorrowerField } from "./BorrowerField";
import { changesTo, loanCommandOf } from "./loan-command";
import { loanDefaultsOf, type LoanKind, loanSchemaOf, type LoanValues } from "./loan-fields";
import { PreviewSummary, PreviewTable } from "./Preview";
import { TermsFields } from "./TermsFields";

export function LoanForm(props: ScreenProps<"LoanForm">) {
    const { t } = useTranslation();
    const correctId = props.route.params?.correctId;
    const found = useBooks((books) => (correctId ? findLoan(books, correctId) : undefined), [correctId]);
    // Her changes are measured from the loan as the form first showed it, whatever arrives meanwhile.
    const [earlier] = useState(found);
    return correctId && !(found && earlier) ? (
        <MissingRecord title={t("loans.correct")} />
    ) : (
        <Form {...props} earlier={earlier} />
    );
}

function Form({ navigation, route: { params }, earlier }: ScreenProps<"LoanForm"> & { earlier: Loan | undefined }) {
    const { t } = useTranslation();
    const [direction, setDirection] = useState(earlier?.direction ?? params?.direction ?? "issued");
    const isOpening = earlier ? earlier.opening !== undefined : params?.opening === true;
    const kind: LoanKind = useMemo(() => ({ direction, isOpening, earlier }), [direction, isOpening, earlier]);
    const booksStartDate = useBooks((books) => books.group.booksStartDate);
    const defaults = useBooks(
        (books, today) => {
            const defaultsFor = (each: LoanDirection) => ({
                ...loanDefaultsOf(books, { ...kind, direction: each }, today),
                ...(params?.memberId && { memberId: params.memberId }),
            });
            return { issued: defaultsFor("issued"), received: defaultsFor("received") };
        },
        [kind]
    );
    const schema = useMemo(() => {
        const changesSomething = (values: LoanValues) =>
            !earlier || Object.keys(changesTo(earlier, values, booksStartDate)).length > 0;
        return loanSchemaOf(kind).refine(changesSomething, { path: ["reason"], error: t("loans.form.unchanged") });
    }, [t, kind, earlier, booksStartDate]);

    const form = useCommandForm({
        schema,
        defaults: defaults[direction],
        command: (values) => loanCommandOf(values, kind, booksStartDate),
        fields: { amount: "principal", date: "startDate", "opening.nextDueDate": "nextDueDate" },
        onSaved: earlier || isOpening ? undefined : (loanId) => navigation.replace("LoanDetail", { loanId }),
    });
    const {
        control,
        formState: { dirtyFields },
    } = form;
    const turn = (next: LoanDirection) => {
        setDirection(next);
        // The two rates must stay a pair, so once she has typed one the other side's terms are not brought in.
        if (!dirtyFields.monthlyRate && !dirtyFields.annualRatePct)
            form.reset(defaults[next], { keepDirtyValues: true });
    };
    const newTitle = isOpening ? "loans.form.openingTitle" : "loans.list.add";
    const summary = <PreviewSummary control={control} isOpening={isOpening} />;

    return (
        <FormScreen title={t(earlier ? "loans.correct" : newTitle)} form={form} footer={!hasLargeText && summary}>
            {isOpening && <Notice>{t("loans.form.openingNotice", { date: formatDate(t, booksStartDate) })}</Notice>}
            {earlier && !isOpening && <Notice>{t("loans.form.correctNotice")}</Notice>}
            {!earlier && !isOpening && (
                <Chips
                    label={t("loans.form.direction")}
                    options={loanDirectionSchema.options.map((value) => ({
                        value,
                        label: t(`loans.form.to.${value}`),
                    }))}
                    value={direction}
                    onChange={turn}
                />
            )}
            {direction === "issued" ? (
                <BorrowerField control={control} kind={kind} />
            ) : (
                <TextField control={control} name="lenderName" label={t("loans.form.lender")} autoCapitalize="words" />
            )}
            <TermsFields control={control} kind={kind} />
            <TextField control={control} name="note" label={t("common.note")} optional />
            {earlier && <TextField control={control} name="reason" label={t("common.reason")} />}
            {hasLargeText && summary}
            <Later>
                <PreviewTable control={control} isOpening={isOpening} />
            </Later>
        </FormScreen>
    );
}
