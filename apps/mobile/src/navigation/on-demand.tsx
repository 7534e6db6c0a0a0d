import { type ComponentType, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/EmptyState";
import { Loading } from "../components/Loading";
import { Screen } from "../components/Screen";

/** A stored screen comes sooner than this, and drawing "Loading" first would only hold it up. */
const QUIET_MS = 300;

function Waiting() {
    const { t } = useTranslation();
    const [isSlow, setSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), QUIET_MS);
        return () => clearTimeout(timer);
    }, []);
    return isSlow ? (
        <Screen title={t("common.loading")}>
            <Loading />
        </Screen>
    ) : null;
}

/**
 * A screen that the web build loads when it is first opened: `onDemand(async () => (await import("./X")).X)`.
 * Not `React.lazy`, which holds its fallback for 300 ms and never tries a failed load again.
 */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
    let loaded: { Component: ComponentType<Props> } | undefined;

    return function OnDemand(props: Props) {
        const { t } = useTranslation();
        const [state, setState] = useState<NonNullable<typeof loaded> | "loading" | "failed">(loaded ?? "loading");
        useEffect(() => {
            if (state !== "loading") return;
            load().then(
                (Component) => setState((loaded = { Component })),
                () => setState("failed")
            );
        }, [state]);

        if (typeof state === "object") return <state.Component {...props} />;
        if (state === "loading") return <Waiting />;
        const retry = { icon: "refresh", label: t("common.retry"), onPress: () => setState("loading") } as const;
        return (
            <Screen title={t("common.loading")}>
                <EmptyState icon="cloud-off-outline" title={t("errors.code.unreachable")} action={retry} />
            </Screen>
        );
    };
}
