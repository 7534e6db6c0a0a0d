import { CASH, membersInOrder, parsePeriod } from "@shg/core";
import { useBooks, useMe } from "@shg/redux";
import type { ReportRequest } from "@shg/reports";
import { useState } from "react";
import { type PeriodChoice, usePeriod } from "../statements/use-period";
import type { ReportChoice } from "./routes";

function givenPeriodOf({ subject, period }: ReportChoice): PeriodChoice | undefined {
    if (!period) return subject === "passbook" ? { kind: "financialYear" } : undefined;
    const { kind, to } = parsePeriod(period);
    return { kind, day: to };
}

export function useReportChoice(given: ReportChoice = {}) {
    const me = useMe();
    const { members, accounts } = useBooks((books) => ({
        members: membersInOrder(books),
        accounts: [CASH, ...books.bankAccounts.keys()],
    }));

    const [subject, setSubject] = useState(given.subject ?? "savings");
    const { period, chips, stepper } = usePeriod(givenPeriodOf(given));
    const [chosenMember, setMemberId] = useState(given.memberId ?? (me?.saves ? me.id : undefined));
    const [chosenAccount, setAccount] = useState(given.account);

    const member = members.find(({ id }) => id === chosenMember) ?? members.find(({ saves }) => saves) ?? members[0];
    const account = accounts.find((id) => id === chosenAccount);
    const request: ReportRequest =
        subject === "passbook"
            ? { subject, period, memberId: member?.id ?? "" }
            : subject === "cashBook"
              ? { subject, period, account }
              : { subject, period };
    return { request, members, accounts, chips, stepper, setSubject, setMemberId, setAccount };
}
