import { type ComponentType, useEffect, useState } from "react";
import { EmptyState } from "../components/EmptyState";
import { Loading } from "../components/Loading";
import { Screen } from "../components/Screen";
import { useTranslation } from "../i18n";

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

const loaders: (() => Promise<unknown>)[] = [];

/** Loads every such screen while nothing else is happening. One that fails is tried again when it is opened. */
export function loadScreensAhead(): void {
    // Safari has no idle callback.
    const whenIdle = typeof requestIdleCallback === "function" ? requestIdleCallback : setTimeout;
    whenIdle(() => void Promise.allSettled(loaders.map((load) => load())));
}

/**
 * A screen that is no part of the web build's first load: `onDemand(async () => (await import("./X")).X)`.
 * Not `React.lazy`, which holds its fallback for 300 ms and never tries a failed load again.
 */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
    let loaded: { Component: ComponentType<Props> } | undefined;
    const loadAndKeep = async () => (loaded ??= { Component: await load() });
    loaders.push(loadAndKeep);

    return function OnDemand(props: Props) {
        const { t } = useTranslation();
        const [state, setState] = useState<NonNullable<typeof loaded> | "loading" | "failed">(loaded ?? "loading");
        useEffect(() => {
            if (state !== "loading") return;
            loadAndKeep().then(setState, () => setState("failed"));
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
