import type { BookRecord, Member } from "@shg/types";

type Viewing = Pick<Member, "id" | "role">;

/** A non-officer gets only her own number, and no earlier one: it may be another member's by now. */
export function visibleMember(member: Member, viewing: Viewing): Member {
    if (viewing.role === "officer") return member;
    return {
        ...member,
        phone: member.id === viewing.id ? member.phone : null,
        audit: member.audit.map((item) => (item.field === "phone" ? { ...item, earlier: null, value: null } : item)),
    };
}

export function visibleRecord(record: BookRecord, viewing: Viewing): BookRecord {
    return record.kind === "member" ? visibleMember(record, viewing) : record;
}
