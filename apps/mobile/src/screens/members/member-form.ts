import { hasEverSaved, hasPaperBooks } from "@shg/core";
import { type Group, type IsoDate, type Member, roleSchema, titleSchema } from "@shg/types";
import * as z from "zod";
import { changedFields } from "../../forms/changed-fields";
import type { Draft } from "../../forms/draft";
import { amountOrBlank, phoneText, typed } from "../../forms/typed";
import { i18n } from "../../i18n";

export const memberFormSchema = z
    .object({
        name: typed.name(),
        phone: typed.phoneOrNull(),
        joinDate: typed.date(),
        title: titleSchema,
        role: roleSchema,
        saves: z.boolean(),
        openingSavings: typed.amountOrZero(),
        openingArrears: typed.amountOrZero(),
        address: typed.note(),
        spouseOrGuardian: typed.shortText(),
        dependents: typed.count(0, 99),
        education: typed.shortText(),
        occupation: typed.shortText(),
    })
    .refine(({ role, phone }) => role !== "officer" || phone !== null, {
        path: ["phone"],
        error: () => i18n.t("members.form.officerNeedsPhone"),
    });

export type TypedMember = z.input<typeof memberFormSchema>;
export type MemberValues = z.output<typeof memberFormSchema>;

/** While an old group is moving in, whoever is added was most likely there from its first day. */
export const likelyJoinDate = (group: Group, today: IsoDate): IsoDate =>
    hasPaperBooks(group) && !group.movedIn ? group.formationDate : today;

export function typedMember(member: Member | undefined, joinDate: IsoDate): TypedMember {
    return {
        name: member?.name ?? "",
        phone: phoneText(member?.phone),
        joinDate,
        title: member?.title ?? "none",
        role: member?.role ?? "member",
        saves: member?.saves ?? true,
        openingSavings: amountOrBlank(member?.openingSavings),
        openingArrears: amountOrBlank(member?.openingArrears),
        address: member?.address ?? "",
        spouseOrGuardian: member?.spouseOrGuardian ?? "",
        dependents: member?.dependents ? String(member.dependents) : "",
        education: member?.education ?? "",
        occupation: member?.occupation ?? "",
    };
}

export function editCommand(member: Member, values: MemberValues): Draft {
    // Without it, a first saving would date from today and not from the date on the form.
    const joining = values.saves && !hasEverSaved(member) ? { joinDate: values.joinDate } : {};
    return { name: "editMember", params: { id: member.id }, body: { ...changedFields(member, values), ...joining } };
}

/** The bookkeeper has typed her own number on a new form. Its blanks must cost her nothing, least of all her office. */
export function addMyselfCommand(me: Member, values: MemberValues): Draft {
    const blank = memberFormSchema.parse({ ...typedMember(undefined, values.joinDate), name: me.name });
    const { role: _role, phone: _phone, ...filledIn } = changedFields(blank, values);
    const joining = hasEverSaved(me) ? {} : { joinDate: values.joinDate };
    return { name: "editMember", params: { id: me.id }, body: { ...filledIn, ...joining, saves: true } };
}
