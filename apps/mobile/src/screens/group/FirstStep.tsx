import { useNavigation } from "@react-navigation/native";
import type { Group } from "@shg/types";
import { Block } from "../../components/Block";
import { Notice } from "../../components/Notice";
import { useTranslation } from "../../i18n";

/** What an officer of a group that is not set up yet should do next. */
export function FirstStep({ group, memberCount }: { group: Group; memberCount: number }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (group.movedIn && memberCount > 0) return null;
    const step = group.movedIn ? "addMembers" : "moveIn";
    const action = {
        icon: group.movedIn ? "account-plus-outline" : "book-arrow-right-outline",
        label: t(`group.firstStep.${step}.action`),
        onPress: () => navigation.navigate(group.movedIn ? "Members" : "MoveIn"),
    } as const;
    return (
        <Block>
            <Notice action={action}>{t(`group.firstStep.${step}.body`)}</Notice>
        </Block>
    );
}
