import type { IconName } from "./Icon";

export interface Action {
    icon: IconName;
    label: string;
    onPress: () => void;
    destructive?: boolean;
    /** In a menu: shown as a choice that is on or off. */
    checked?: boolean;
}
