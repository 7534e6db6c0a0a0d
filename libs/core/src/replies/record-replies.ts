import type { Activity, BankAccount, Group, GroupReply, Meeting, Member, Paise, Role } from "@shg/types";
import { activityResultOf } from "../activities/profit";
import { CASH } from "../books/entries";
import { latestTermsOf } from "../group/terms";
import { memberSummaryOf } from "../members/member-summary";
import { visibleMember } from "../members/privacy";
import type { Reading } from "./reading";

export function groupReplyOf(group: Group, cashInHand: Paise, role: Role): GroupReply {
    const { monthlySaving, penaltyAmount, meetingDay } = latestTermsOf(group);
    return { ...group, monthlySaving, penaltyAmount, meetingDay, cashInHand, role };
}

export function groupReply({ books, viewing }: Reading): GroupReply {
    return groupReplyOf(books.group, books.balance(CASH), viewing.role);
}

/** The books know only the viewer's own `uid`; the server fills in the others. */
export function memberReply({ books, viewer, viewing }: Reading, member: Member) {
    return {
        ...visibleMember(member, viewing),
        groupId: books.group.id,
        uid: member.phone === viewer.phone ? viewer.uid : null,
        summary: memberSummaryOf(books, member, viewer.today),
    };
}

export function bankAccountReply({ books }: Reading, account: BankAccount) {
    return { ...account, groupId: books.group.id, balance: books.balance(account.id) };
}

export function meetingReply({ books }: Reading, meeting: Meeting) {
    return { ...meeting, groupId: books.group.id };
}

export function activityReply({ books }: Reading, activity: Activity) {
    return { ...activity, groupId: books.group.id, ...activityResultOf(books, activity.id) };
}
