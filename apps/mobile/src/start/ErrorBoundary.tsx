import { Component, type ReactNode } from "react";
import { i18n } from "../i18n";
import { WholePage } from "./WholePage";

/** Trying again draws the screens afresh, from the group's home. The store and its queue live above this. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
    override state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    override render() {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <WholePage
                icon="alert-circle-outline"
                title={i18n.t("errors.crash.title")}
                hint={i18n.t("errors.crash.body")}
                action={{
                    icon: "refresh",
                    label: i18n.t("common.retry"),
                    onPress: () => this.setState({ hasCrashed: false }),
                }}
            />
        );
    }
}
