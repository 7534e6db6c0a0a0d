import { changesOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { type ChangeType, changeTypeSchema } from "@shg/types";
import { useState } from "react";
import { Divider } from "react-native-paper";
import { Block } from "../../components/Block";
import { Chips } from "../../components/Chips";
import { List } from "../../components/List";
import { Screen } from "../../components/Screen";
import { useTranslation } from "../../i18n";
import { ChangeRow } from "./ChangeRow";

/** How members keep officers honest: nothing that was changed is left out. */
export function Changes() {
    const { t } = useTranslation();
    const [type, setType] = useState<ChangeType | "all">("all");
    const changes = useBooks((books) => changesOf(books, type === "all" ? undefined : type), [type]);
    const options = [
        { value: "all" as const, label: t("common.all") },
        ...changeTypeSchema.options.map((value) => ({ value, label: t(`entries.changes.${value}`) })),
    ];
    return (
        <Screen title={t("entries.changes.title")} body="list">
            <List
                items={changes}
                rowsInView={5}
                keyOf={(change) => change.key}
                renderItem={(change) => (
                    <>
                        <Divider />
                        <ChangeRow change={change} />
                    </>
                )}
                header={
                    <Block>
                        <Chips label={t("entries.changes.show")} options={options} value={type} onChange={setType} />
                    </Block>
                }
                empty={{
                    icon: "shield-check-outline",
                    title: t(type === "all" ? "entries.changes.empty" : "common.noMatches"),
                    hint: t("entries.changes.emptyHint"),
                }}
            />
        </Screen>
    );
}
