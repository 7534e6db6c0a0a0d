import { useNavigation } from "@react-navigation/native";
import { formatRupees, type MemberLine } from "@shg/core";
import { isSameJson } from "@shg/redux";
import { memo } from "react";
import { Badge } from "../../components/Badge";
import { ListRow } from "../../components/ListRow";
import { useTranslation } from "../../i18n";
import { describeMember } from "./describe-member";

export const MemberRow = memo(function MemberRow({
    line: { member, saved, loanOutstanding },
    isMe,
}: {
    line: MemberLine;
    isMe: boolean;
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, active, saves, role } = member;
    const standing = describeMember(t, member);
    return (
        <ListRow
            icon={active ? (role === "officer" ? "account-star" : "account") : "account-off-outline"}
            iconTone={active ? "info" : "neutral"}
            title={member.name}
            description={isMe ? `${t("members.you")} · ${standing}` : standing}
            amount={(active && saves) || saved !== 0 ? saved : undefined}
            recordId={id}
            onPress={() => navigation.navigate("MemberProfile", { memberId: id })}
        >
            {!active && loanOutstanding > 0 && (
                <Badge tone="error" label={t("members.stillOwes", { amount: formatRupees(loanOutstanding) })} />
            )}
            {!active && saved > 0 && <Badge tone="warning" label={t("members.notPaidOut")} />}
        </ListRow>
    );
}, isSameJson);
