import { Component, type ReactNode } from "react";
import { Crashed } from "./Crashed";

/** Trying again draws the screens afresh, from the group's home. The store and its queue live above this. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
    override state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    override render() {
        if (!this.state.hasCrashed) return this.props.children;
        return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
    }
}
