import { useBooks, useIsOfficer } from "@shg/redux";
import type { Member } from "@shg/types";
import { useState } from "react";
import type { Action } from "../../components/action";
import { MissingRecord } from "../../components/MissingRecord";
import { Screen } from "../../components/Screen";
import { SpeedDial } from "../../components/SpeedDial";
import { Tabs } from "../../components/Tabs";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { useExportAction } from "../reports/use-export-action";
import { describeMember } from "./describe-member";
import { MemberDetails } from "./MemberDetails";
import { MemberFigures } from "./MemberFigures";
import { Passbook } from "./Passbook";
import { RejoinDialog } from "./RejoinDialog";

export function MemberProfile({ route, navigation }: ScreenProps<"MemberProfile">) {
    const { t } = useTranslation();
    const { memberId } = route.params;
    const member = useBooks((books) => books.members.get(memberId), [memberId]);
    return member ? <Profile member={member} navigation={navigation} /> : <MissingRecord title={t("common.member")} />;
}

function Profile({ member, navigation }: { member: Member } & Pick<ScreenProps<"MemberProfile">, "navigation">) {
    const { t } = useTranslation();
    const isOfficer = useIsOfficer();
    const { id: memberId, active, saves } = member;
    const hasSavings = useBooks((books) => books.balance(memberId) > 0, [memberId]);
    const [tab, setTab] = useState<"passbook" | "details">("passbook");
    const [isRejoining, setRejoining] = useState(false);
    const exportAction = useExportAction({ subject: "passbook", memberId });

    const opens = (screen: "ContributionForm" | "LoanForm" | "PayoutForm" | "MemberForm" | "LeaveGroup") => () =>
        navigation.navigate(screen, { memberId });
    const offered: (Action | false)[] = [
        active &&
            saves && {
                icon: "piggy-bank-outline",
                label: t("members.profile.addContribution"),
                onPress: opens("ContributionForm"),
            },
        active && { icon: "hand-coin-outline", label: t("members.profile.giveLoan"), onPress: opens("LoanForm") },
        hasSavings && { icon: "cash-minus", label: t("savings.payout.title"), onPress: opens("PayoutForm") },
    ];
    const entries = offered.filter((action) => action !== false);
    const edit: Action = { icon: "pencil-outline", label: t("common.edit"), onPress: opens("MemberForm") };
    const leaveOrRejoin: Action = active
        ? {
              icon: "account-remove-outline",
              label: t("members.leaving.title"),
              destructive: true,
              onPress: opens("LeaveGroup"),
          }
        : { icon: "account-reactivate-outline", label: t("members.rejoin.action"), onPress: () => setRejoining(true) };
    const tabs = (["passbook", "details"] as const).map((value) => ({ value, label: t(`members.profile.${value}`) }));
    const isPassbook = tab === "passbook";

    return (
        <Screen
            title={member.name}
            subtitle={describeMember(t, member)}
            actions={[isOfficer ? edit : exportAction]}
            menu={isOfficer ? [exportAction, leaveOrRejoin] : undefined}
            header={<Tabs options={tabs} value={tab} onChange={setTab} />}
            body={isPassbook ? "list" : "scroll"}
            fab={
                isPassbook &&
                entries.length > 0 && <SpeedDial label={t("members.profile.newEntry")} actions={entries} />
            }
        >
            {isPassbook ? (
                <Passbook
                    memberId={memberId}
                    header={<MemberFigures member={member} rejoin={isOfficer ? leaveOrRejoin : undefined} />}
                />
            ) : (
                <MemberDetails member={member} />
            )}
            {isRejoining && <RejoinDialog member={member} onClose={() => setRejoining(false)} />}
        </Screen>
    );
}
