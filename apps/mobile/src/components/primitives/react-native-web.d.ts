declare module "react-native-web" {
    import type { CSSProperties } from "react";

    export const InteractionManager: { setDeadline(ms: number): void };

    export function StyleSheet(style: unknown): [className: string, inline: CSSProperties | null];
}
