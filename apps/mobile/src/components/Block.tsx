import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "../theme";
import { Box } from "./primitives/Box";

/** Margins and gaps for fields, buttons, notices and text. Rows bring their own. With `row`, a row that wraps. */
export function Block({ children, row }: { children: ReactNode; row?: boolean }) {
    return <Box style={[styles.block, row && styles.row]}>{children}</Box>;
}

const styles = StyleSheet.create({
    block: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.md },
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
});
