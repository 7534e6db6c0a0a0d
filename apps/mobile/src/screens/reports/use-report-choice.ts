import { CASH, membersInOrder, parsePeriod, type PeriodKind } from "@shg/core";
import { useBooks, useMe } from "@shg/redux";
import type { ReportRequest } from "@shg/reports";
import { useState } from "react";
import { usePeriod } from "../statements/use-period";
import type { ReportChoice } from "./routes";

export function useReportChoice(given: ReportChoice = {}) {
    const me = useMe();
    const { members, accounts } = useBooks((books) => ({
        members: membersInOrder(books),
        accounts: [CASH, ...books.bankAccounts.keys()],
    }));
    const givenPeriod = given.period ? parsePeriod(given.period) : undefined;

    const [subject, setSubject] = useState(given.subject ?? "savings");
    const [kind, setKind] = useState<PeriodKind>(
        givenPeriod?.kind ?? (given.subject === "passbook" ? "financialYear" : "month")
    );
    const { period, stepper } = usePeriod(kind, givenPeriod?.to);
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
    return { request, members, accounts, stepper, setSubject, setKind, setMemberId, setAccount };
}
