import { StyleSheet } from "react-native";
import { PinnedText } from "./PinnedText";
import { useAnnouncement } from "./use-announcement";
import { radius, space, useTone } from "../theme";

/** A refusal in a footer. A Notice there would leave no room for the page, with large text or the keyboard open. */
export function PinnedRefusal({ children }: { children: string | undefined }) {
    const { container: backgroundColor, onContainer: color } = useTone("error");
    useAnnouncement(children);
    return children ? (
        <PinnedText role="alert" font="body" style={[styles.refusal, { backgroundColor, color }]}>
            {children}
        </PinnedText>
    ) : null;
}

const styles = StyleSheet.create({
    refusal: { borderRadius: radius.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
});
