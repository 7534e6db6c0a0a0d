import { CASH, membersInOrder, parsePeriod, periodContaining, type PeriodKind } from "@shg/core";
import { useBooks, useMe, useToday } from "@shg/redux";
import type { ReportRequest } from "@shg/reports";
import { useState } from "react";
import type { ReportChoice } from "./routes";

export function useReportChoice(given: ReportChoice = {}) {
    const today = useToday();
    const me = useMe();
    const { start, members, accounts } = useBooks((books) => ({
        start: books.group.booksStartDate,
        members: membersInOrder(books),
        accounts: [CASH, ...books.bankAccounts.keys()],
    }));
    const withinBooks = (date: string) => (date > today ? today : date < start ? start : date);
    const givenPeriod = given.period ? parsePeriod(given.period) : undefined;

    const [subject, setSubject] = useState(given.subject ?? "savings");
    const [kind, setKind] = useState<PeriodKind>(
        givenPeriod?.kind ?? (given.subject === "passbook" ? "financialYear" : "month")
    );
    // Any day of the period, so that switching between a month and a year stays near it.
    const [day, setDay] = useState(givenPeriod?.to ?? today);
    const [chosenMember, setMemberId] = useState(given.memberId ?? (me?.saves ? me.id : undefined));
    const [chosenAccount, setAccount] = useState(given.account);

    const period = periodContaining(kind, withinBooks(day));
    const member = members.find(({ id }) => id === chosenMember) ?? members.find(({ saves }) => saves) ?? members[0];
    const account = accounts.find((id) => id === chosenAccount);
    const request: ReportRequest =
        subject === "passbook"
            ? { subject, period, memberId: member?.id ?? "" }
            : subject === "cashBook"
              ? { subject, period, account }
              : { subject, period };
    return {
        request,
        members,
        accounts,
        stepper: {
            value: period.key,
            min: periodContaining(kind, start).key,
            max: periodContaining(kind, today).key,
            onChange: (key: string) => setDay(parsePeriod(key).to),
        },
        setSubject,
        setKind,
        setMemberId,
        setAccount,
    };
}
