import { hasPaperBooks, wasThereAtStart } from "@shg/core";
import { formatDate } from "@shg/translations";
import type { Group } from "@shg/types";
import { type Control, useWatch } from "react-hook-form";
import { AmountField } from "../../components/fields/TextField";
import { Hint } from "../../components/Hint";
import { Subheading } from "../../components/Subheading";
import { useTranslation } from "../../i18n";
import type { MemberValues, TypedMember } from "./member-form";

interface Props {
    control: Control<TypedMember, unknown, MemberValues>;
    group: Group;
}

/** Her figures from the paper books, or why she has none. */
export function OpeningFields({ control, group }: Props) {
    const { t } = useTranslation();
    const [joinDate, saves, ...figures] = useWatch({
        control,
        name: ["joinDate", "saves", "openingSavings", "openingArrears"],
    });
    const start = { date: formatDate(t, group.booksStartDate) };
    const isRelevant = saves && hasPaperBooks(group);
    const wasThere = wasThereAtStart(group, joinDate);
    // A figure stays in view once it is typed, so that a changed date can never drop it unseen.
    const isAsked = (isRelevant && wasThere) || figures.some((figure) => figure !== "");
    return (
        <>
            {isRelevant && !wasThere && <Hint>{t("members.form.startsAtZero", start)}</Hint>}
            {isAsked && (
                <>
                    <Subheading flush>{t("members.form.opening")}</Subheading>
                    <Hint>{t("members.form.openingHint", start)}</Hint>
                    <AmountField control={control} name="openingSavings" label={t("members.fields.openingSavings")} />
                    <AmountField
                        control={control}
                        name="openingArrears"
                        label={t("members.fields.openingArrears")}
                        hint={t("members.form.arrearsHint")}
                    />
                </>
            )}
        </>
    );
}
