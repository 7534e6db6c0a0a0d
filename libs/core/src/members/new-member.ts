import type { CommandBody, Id, Member } from "@shg/types";
import type { Draft } from "../commands/draft";

export function newMember(draft: Draft, id: Id, fields: CommandBody<"addMember">): Member {
    return {
        kind: "member",
        id,
        ...draft.creationStamp,
        audit: [],
        name: fields.name,
        phone: fields.phone ?? null,
        role: fields.role ?? "member",
        title: fields.title ?? "none",
        joinDate: fields.joinDate,
        address: fields.address ?? "",
        spouseOrGuardian: fields.spouseOrGuardian ?? "",
        dependents: fields.dependents ?? 0,
        education: fields.education ?? "",
        occupation: fields.occupation ?? "",
        active: true,
        saves: fields.saves ?? true,
        openingSavings: fields.openingSavings ?? 0,
        openingArrears: fields.openingArrears ?? 0,
        absences: [],
    };
}
