import { useToday } from "@shg/redux";
import type { Member } from "@shg/types";
import { useState } from "react";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { DateInput } from "../../components/fields/DateField";
import { useSave } from "../../forms/use-save";
import { useTranslation } from "../../i18n";

export function RejoinDialog({ member, onClose }: { member: Member; onClose: () => void }) {
    const { t } = useTranslation();
    const { save, error } = useSave();
    const [effectiveDate, setDate] = useState(useToday());

    async function rejoin() {
        const body = { active: true, effectiveDate };
        if (await save({ name: "editMember", params: { id: member.id }, body })) onClose();
    }
    return (
        <ConfirmDialog
            title={t("members.rejoin.title", { name: member.name })}
            message={t("members.rejoin.body")}
            confirm={{
                icon: "account-reactivate-outline",
                label: t("members.rejoin.action"),
                onPress: () => void rejoin(),
            }}
            error={error}
            onDismiss={onClose}
        >
            <DateInput
                label={t("members.rejoin.date")}
                value={effectiveDate}
                onChange={setDate}
                min={member.absences.at(-1)?.from}
            />
        </ConfirmDialog>
    );
}
