declare module "react-native-web" {
    import type { CSSProperties, ReactElement } from "react";

    export const InteractionManager: { setDeadline(ms: number): void };

    export function unstable_createElement(
        tag: string,
        props: { style: unknown }
    ): ReactElement<{ className?: string; style?: CSSProperties }>;
}
