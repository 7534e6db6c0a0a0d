import { summaryOf } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import type { Action } from "../../components/action";
import { Later } from "../../components/Later";
import { Screen } from "../../components/Screen";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { MyPosition } from "../members/MyPosition";
import { PendingTotalsNote } from "../sync/PendingTotalsNote";
import { SyncStatusLine } from "../sync/SyncStatusLine";
import { AboutGroup } from "./AboutGroup";
import { Figures } from "./Figures";
import { FirstStep } from "./FirstStep";
import { LoanAlerts } from "./LoanAlerts";
import { NextMeeting } from "./NextMeeting";
import { SavingsChart } from "./SavingsChart";
import { Sections } from "./Sections";

export function GroupHome({ navigation }: ScreenProps<"GroupHome">) {
    const { t } = useTranslation();
    const group = useBooks((books) => books.group);
    const summary = useBooks(summaryOf);
    const isOfficer = useIsOfficer();

    const officerMenu: Action[] = [
        {
            icon: "pencil-outline",
            label: t("group.edit"),
            onPress: () => navigation.navigate("GroupForm", { edit: true }),
        },
        {
            icon: "book-arrow-right-outline",
            label: t("moveIn.title"),
            onPress: () => navigation.navigate("MoveIn"),
        },
    ];
    const menu: Action[] = [
        ...(isOfficer ? officerMenu : []),
        { icon: "history", label: t("group.changes"), onPress: () => navigation.navigate("Changes") },
        { icon: "swap-horizontal", label: t("group.switch"), onPress: () => navigation.navigate("GroupPicker") },
        { icon: "cog-outline", label: t("settings.title"), onPress: () => navigation.navigate("Settings") },
    ];

    return (
        <Screen
            title={group.name}
            subtitle={[group.village, t("group.memberCount", { number: summary.memberCount })]
                .filter(Boolean)
                .join(" · ")}
            menu={menu}
            refreshable
            flush
        >
            <SyncStatusLine />
            {isOfficer && <FirstStep group={group} memberCount={summary.memberCount} />}
            {!isOfficer && <MyPosition />}
            <Figures summary={summary} />
            <PendingTotalsNote />
            <Sections />
            <LoanAlerts />
            <NextMeeting meeting={summary.nextMeeting} />
            {/* An officer comes to work, so her own figures must not push the sections off the first screen. */}
            {isOfficer && <MyPosition />}
            <SavingsChart months={summary.savingsByMonth} />
            <Later>
                <AboutGroup group={group} memberCount={summary.memberCount} />
            </Later>
        </Screen>
    );
}
