import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState, type EmptyStateProps } from "../components/EmptyState";
import { ScrollBody } from "../components/ScrollBody";

/** A message in place of every screen. */
export function WholePage(message: EmptyStateProps) {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <ScrollBody contentStyle={{ paddingTop: top, paddingBottom: bottom }}>
            <EmptyState {...message} />
        </ScrollBody>
    );
}
