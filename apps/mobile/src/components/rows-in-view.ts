import type { Focus } from "@shg/redux";
import type { ViewToken } from "react-native";
import { watchedValue } from "./watched-value";

/** Follows which of a list's rows are in view. Until the list has said, all are. */
export function watchRowsInView() {
    const inView = watchedValue<ReadonlySet<string> | undefined>(undefined);
    const focuses = new Map<string, Focus>();

    function focusOf(key: string): Focus {
        const isFocused = () => inView.read()?.has(key) ?? true;
        const focus = focuses.get(key) ?? {
            isFocused,
            addListener: (_: "focus", listener: () => void) => inView.subscribe(() => isFocused() && listener()),
        };
        focuses.set(key, focus);
        return focus;
    }

    const onViewableItemsChanged = ({ viewableItems }: { viewableItems: ViewToken[] }) =>
        inView.set(new Set(viewableItems.map(({ key }) => key)));
    return { focusOf, onViewableItemsChanged };
}
