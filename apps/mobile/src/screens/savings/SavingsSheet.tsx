import { matchesSearch, monthOf, saversOf } from "@shg/core";
import { isSameItems, useBooks, useIsOfficer, useToday } from "@shg/redux";
import type { Member } from "@shg/types";
import { useLayoutEffect, useState } from "react";
import type { Action } from "../../components/action";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { List } from "../../components/List";
import { PeriodStepper } from "../../components/PeriodStepper";
import { Screen } from "../../components/Screen";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { UnsentNotes } from "../sync/UnsentNotes";
import { RowDialog } from "./RowDialog";
import { useSheetEditor } from "./sheet-drafts";
import { SheetFooter } from "./SheetFooter";
import { SheetHeader } from "./SheetHeader";
import { SheetRow } from "./SheetRow";
import { usePayableMonths } from "./use-payable-months";

const SEARCH_FROM = 21;

export function SavingsSheet({ route, navigation }: ScreenProps<"SavingsSheet">) {
    const { t } = useTranslation();
    const today = useToday();
    const isOfficer = useIsOfficer();
    const month = route.params?.month ?? monthOf(today);
    const months = usePayableMonths();
    const savers = useBooks(saversOf, [], isSameItems);
    const { forget, forgetIfUnmarked } = useSheetEditor(month);
    useLayoutEffect(forgetIfUnmarked, [forgetIfUnmarked]);
    const [query, setQuery] = useState("");
    const [opened, setOpened] = useState<Member>();
    const [isClearing, setClearing] = useState(false);

    const showMonth = (chosen: string) => navigation.setParams({ month: chosen });
    const views: Action[] = [
        { icon: "table", label: t("savings.register.title"), onPress: () => navigation.navigate("SavingsRegister") },
        { icon: "account-clock-outline", label: t("savings.dues.title"), onPress: () => navigation.navigate("Dues") },
    ];
    const writes: Action[] = [
        {
            icon: "plus",
            label: t("savings.contribution.title"),
            onPress: () => navigation.navigate("ContributionForm"),
        },
        { icon: "cash-refund", label: t("savings.payout.title"), onPress: () => navigation.navigate("PayoutForm") },
        { icon: "chart-pie", label: t("savings.share.title"), onPress: () => navigation.navigate("ProfitShare") },
        { icon: "eraser", label: t("savings.clear.action"), destructive: true, onPress: () => setClearing(true) },
    ];
    const addMember: Action = {
        icon: "account-plus",
        label: t("members.add"),
        onPress: () => navigation.navigate("MemberForm"),
    };
    const clear = () => {
        forget();
        setClearing(false);
    };

    return (
        <Screen
            title={t("savings.title")}
            body="list"
            menu={isOfficer ? [...views, ...writes] : views}
            search={savers.length >= SEARCH_FROM ? { value: query, onChange: setQuery } : undefined}
            header={<PeriodStepper value={month} onChange={showMonth} {...months} />}
            footer={isOfficer && savers.length > 0 && <SheetFooter key={month} month={month} />}
        >
            <List
                items={savers.filter(({ name }) => matchesSearch(name, query))}
                rowsInView={6}
                changesAtOnce
                keyOf={({ id }) => id}
                query={query}
                header={
                    savers.length > 0 && !query ? (
                        <>
                            <SheetHeader month={month} onShowMonth={showMonth} />
                            <UnsentNotes />
                        </>
                    ) : null
                }
                renderItem={(member) => (
                    <SheetRow member={member} month={month} canEdit={isOfficer} onOpen={setOpened} />
                )}
                empty={{
                    icon: "account-group-outline",
                    title: t("savings.noMembers"),
                    hint: t("savings.noMembersHint"),
                    action: isOfficer ? addMember : undefined,
                }}
            />
            {opened && isOfficer && <RowDialog member={opened} month={month} onClose={() => setOpened(undefined)} />}
            {isClearing && (
                <ConfirmDialog
                    title={t("savings.clear.title")}
                    message={t("savings.clear.body")}
                    confirm={{ icon: "eraser", label: t("savings.clear.action"), destructive: true, onPress: clear }}
                    onDismiss={() => setClearing(false)}
                />
            )}
        </Screen>
    );
}
