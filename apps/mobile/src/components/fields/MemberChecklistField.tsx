import type { Id, Member } from "@shg/types";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "../../i18n";
import { CheckRow } from "../CheckRow";
import { Hint } from "../Hint";
import { Box } from "../primitives/Box";
import { Subheading } from "../Subheading";
import { useFirstRows } from "../use-first-rows";

interface Props {
    /** A field of the surrounding FormProvider that holds a list of member ids. */
    name: string;
    label: string;
    members: readonly Member[];
}

export function MemberChecklistField({ name, label, members }: Props) {
    const { t } = useTranslation();
    const { control } = useFormContext<Record<string, Id[]>>();
    const { value: chosen, onChange } = useController({ control, name }).field;
    const shown = useFirstRows(members, 9);
    const choose = (isChosen: (id: Id) => boolean) => onChange(members.map(({ id }) => id).filter(isChosen));
    return (
        <Box role="group" aria-label={label}>
            <Subheading flush trailing={<Hint>{`${chosen.length}/${members.length}`}</Hint>}>
                {label}
            </Subheading>
            {members.length === 0 ? (
                <Hint>{t("common.noMembers")}</Hint>
            ) : (
                <CheckRow
                    flush
                    label={t("common.all")}
                    checked={chosen.length === members.length}
                    onChange={(checked) => choose(() => checked)}
                />
            )}
            {shown.map((member) => (
                <CheckRow
                    key={member.id}
                    flush
                    label={member.name}
                    checked={chosen.includes(member.id)}
                    onChange={(checked) => choose((id) => (id === member.id ? checked : chosen.includes(id)))}
                />
            ))}
        </Box>
    );
}
