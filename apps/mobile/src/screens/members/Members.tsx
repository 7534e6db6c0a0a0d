import { hasPaperBooks, isSaver, matchesSearch, memberListOf } from "@shg/core";
import { useBooks, useMe } from "@shg/redux";
import { useState } from "react";
import type { Action } from "../../components/action";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Fab } from "../../components/Fab";
import { List } from "../../components/List";
import { Screen } from "../../components/Screen";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { FailedItemsBanner } from "../sync/FailedItemsBanner";
import { MemberRow } from "./MemberRow";

export function Members({ navigation }: ScreenProps<"Members">) {
    const { t } = useTranslation();
    const me = useMe();
    const { current, unsettled, left } = useBooks(memberListOf);
    const hasOpeningFigures = useBooks((books) => hasPaperBooks(books.group));
    const [query, setQuery] = useState("");
    const [showsLeft, setShowsLeft] = useState(false);

    const isSearching = query.trim() !== "";
    const savers = current.filter(({ member }) => isSaver(member)).length;
    const lines = [...current, ...unsettled, ...(showsLeft || isSearching ? left : [])].filter(({ member }) =>
        matchesSearch(`${member.name} ${member.phone ?? ""}`, query)
    );
    const openingFigures: Action = {
        icon: "book-open-variant",
        label: t("moveIn.title"),
        onPress: () => navigation.navigate("MoveIn"),
    };

    const footer = (
        <>
            {savers === 0 && (
                <EmptyState icon="account-group-outline" title={t("members.empty")} hint={t("members.emptyHint")} />
            )}
            <Block>
                {me?.role === "officer" && !me.saves && (
                    <Button
                        mode={savers === 0 ? "outlined" : "text"}
                        icon="account-plus-outline"
                        label={t("members.addMyself")}
                        onPress={() => navigation.navigate("MemberForm", { memberId: me.id, startSaving: true })}
                    />
                )}
                {left.length > 0 && (
                    <Button
                        mode="text"
                        icon={showsLeft ? "chevron-up" : "chevron-down"}
                        label={showsLeft ? t("members.hideLeft") : t("members.showLeft", { number: left.length })}
                        onPress={() => setShowsLeft(!showsLeft)}
                    />
                )}
            </Block>
        </>
    );
    return (
        <Screen
            title={t("members.title")}
            subtitle={t("members.count", { number: savers })}
            search={{ value: query, onChange: setQuery }}
            menu={hasOpeningFigures ? [openingFigures] : undefined}
            body="list"
            fab={<Fab label={t("members.add")} onPress={() => navigation.navigate("MemberForm")} />}
        >
            <List
                items={lines}
                keyOf={({ member }) => member.id}
                renderItem={(line) => <MemberRow line={line} isMe={line.member.id === me?.id} />}
                query={query}
                header={<FailedItemsBanner />}
                footer={isSearching ? null : footer}
            />
        </Screen>
    );
}
