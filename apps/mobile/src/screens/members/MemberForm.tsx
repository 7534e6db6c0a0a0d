import { hasEverSaved, hasPaperBooks, parsePhone } from "@shg/core";
import { useBooks, useMe, useToday } from "@shg/redux";
import { useState } from "react";
import { DateField } from "../../components/fields/DateField";
import { PhoneField, TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { Notice } from "../../components/Notice";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { FamilyFields } from "./FamilyFields";
import { addMyselfCommand, editCommand, likelyJoinDate, memberFormSchema, typedMember } from "./member-form";
import { OfficeFields } from "./OfficeFields";
import { OpeningFields } from "./OpeningFields";

export function MemberForm({ route }: ScreenProps<"MemberForm">) {
    const { t } = useTranslation();
    const { memberId, startSaving } = route.params ?? {};
    const today = useToday();
    const me = useMe();
    const group = useBooks((books) => books.group);
    // As she was when the form opened: the changes are measured against what it showed.
    const [member] = useState(useBooks((books) => books.members.get(memberId ?? ""), [memberId]));
    const isJoining = !member || (startSaving && !hasEverSaved(member));
    const bookkeeper = !member && me?.saves === false ? me : undefined;

    const form = useCommandForm({
        schema: memberFormSchema,
        defaults: {
            ...typedMember(member, isJoining ? likelyJoinDate(group, today) : member.joinDate),
            ...(startSaving && { saves: true }),
        },
        command(values) {
            if (member) return editCommand(member, values);
            if (bookkeeper && values.phone === bookkeeper.phone) return addMyselfCommand(bookkeeper, values);
            return { name: "addMember", params: {}, body: values };
        },
    });
    const { control } = form;
    const [phone, role, saves] = form.watch(["phone", "role", "saves"]);
    const typedPhone = parsePhone(phone);
    const isOwnNumber = typedPhone.ok && typedPhone.value === bookkeeper?.phone;
    const title = member ? t(startSaving ? "members.addMyself" : "members.form.editTitle") : t("members.add");

    return (
        <FormScreen title={title} form={form}>
            <TextField
                control={control}
                name="name"
                label={t("members.fields.name")}
                autoCapitalize="words"
                autoFocus={!member}
            />
            <PhoneField
                control={control}
                name="phone"
                label={t("members.fields.phone")}
                optional={role !== "officer"}
                hint={t(member?.phone ? "members.form.phoneChangeHint" : "members.form.phoneHint")}
            />
            {isOwnNumber && <Notice>{t("members.form.ownNumber")}</Notice>}
            <DateField
                control={control}
                name="joinDate"
                label={t("members.fields.joinDate")}
                hint={saves && !hasPaperBooks(group) ? t("members.form.joinHint") : undefined}
            />
            <OpeningFields control={control} group={group} />
            <OfficeFields control={control} asksRole={!isOwnNumber} />
            <FamilyFields control={control} />
        </FormScreen>
    );
}
