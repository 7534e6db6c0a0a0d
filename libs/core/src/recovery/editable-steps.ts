import { type AuditItem, type EditableRecord, type Member, writeRoutes } from "@shg/types";
import { derivedId } from "../commands/draft";
import { validated } from "../commands/validate";
import { isSaver } from "../members/savers";
import { type Request, request, type Step } from "./step";

/** The record as it was first written: each audited field with its earliest value. */
export function asCreated<Edited extends EditableRecord>(record: Edited): Edited {
    const earliest = [...record.audit].reverse().map(({ field, earlier }) => [field, earlier]);
    return { ...record, ...Object.fromEntries(earliest) };
}

/** Each schema picks the fields that its command takes. */
export function creationRequest(record: EditableRecord, creatorName: string | undefined): Request {
    const { addActivity, addBankAccount, addMeeting, addMember, createGroup } = writeRoutes;
    const fields = asCreated(record);
    switch (fields.kind) {
        case "group":
            return request(
                "createGroup",
                validated(createGroup.input, { ...fields.terms[0], ...fields, creatorName }),
                {}
            );
        case "member":
            return request("addMember", validated(addMember.input, fields), {});
        case "bankAccount":
            return request("addBankAccount", validated(addBankAccount.input, fields), {});
        case "meeting":
            return request("addMeeting", validated(addMeeting.input, fields), {});
        case "activity":
            return request("addActivity", validated(addActivity.input, fields), {});
    }
}

const changesOf = (items: readonly AuditItem[]) => Object.fromEntries(items.map(({ field, value }) => [field, value]));

/** Audit items of one write are neighbours with one stamp, and name no field twice. */
function writesOf(audit: readonly AuditItem[]): AuditItem[][] {
    const writes: AuditItem[][] = [];
    for (const item of audit) {
        const last = writes.at(-1);
        if (last?.every(({ at, field }) => at === item.at && field !== item.field)) last.push(item);
        else writes.push([item]);
    }
    return writes;
}

/** The day on which she stopped or started saving is not in the audit, but in her absences. */
function datesOfChange(member: Member, writes: readonly AuditItem[][]): object[] {
    let before = asCreated(member);
    let stops = 0;
    return writes.map((items) => {
        const after: Member = { ...before, ...changesOf(items) };
        const wasSaver = isSaver(before);
        before = after;
        if (wasSaver === isSaver(after)) return {};
        if (wasSaver) return { effectiveDate: member.absences[stops++]?.from };
        return { effectiveDate: member.absences[stops - 1]?.to ?? undefined, joinDate: after.joinDate };
    });
}

function editRequest({ kind, id }: EditableRecord, changes: object): Request {
    switch (kind) {
        case "group":
            return request("editGroup", changes, {});
        case "member":
            return request("editMember", changes, { id });
        case "bankAccount":
            return request("editBankAccount", changes, { id });
        case "meeting":
            return request("editMeeting", changes, { id });
        case "activity":
            return request("editActivity", changes, { id });
    }
}

export function editSteps(record: EditableRecord, missing: readonly AuditItem[]): Step[] {
    const writes = writesOf(record.audit);
    const dates = record.kind === "member" ? datesOfChange(record, writes) : [];
    return writes.flatMap((write, index) => {
        const items = write.filter((item) => missing.includes(item));
        if (!items[0]) return [];
        const { at } = items[0];
        const effectiveMonth = items.find((item) => item.effectiveMonth)?.effectiveMonth;
        const changes = { ...dates[index], ...changesOf(items), effectiveMonth };
        return [
            {
                id: derivedId(record.id, `edit ${index} ${at}`),
                request: editRequest(record, changes),
                at,
                records: [record],
            },
        ];
    });
}
