import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, space, textScale, useAppTheme } from "../theme";
import { Box } from "./primitives/Box";
import { Text } from "./Text";

export interface Column {
    title: string;
    /** Its share of the width; 1 by default. */
    flex?: number;
    /** The first column is at the left by default, and the others at the right. */
    align?: "left" | "center" | "right";
}

export interface TableRow {
    key: string;
    cells: ReactNode[];
    /** A line across the table, under the cells. */
    note?: string;
    strong?: boolean;
    testID?: string;
}

const alignments = { left: "flex-start", center: "center", right: "flex-end" } as const;

function Cells({
    columns,
    cells,
    strong,
    role,
}: { columns: Column[]; role: "cell" | "columnheader" } & Omit<TableRow, "key">) {
    return (
        <Box role="row" style={styles.cells}>
            {columns.map(({ title, flex = 1, align }, index) => {
                const cell = cells[index];
                const side = align ?? (index === 0 ? "left" : "right");
                return (
                    <Box key={title} role={role} style={{ flex, alignItems: alignments[side] }}>
                        {typeof cell === "string" || typeof cell === "number" ? (
                            <Text
                                variant={strong ? "labelMedium" : "bodySmall"}
                                style={[styles.text, { textAlign: side }]}
                            >
                                {cell}
                            </Text>
                        ) : (
                            cell
                        )}
                    </Box>
                );
            })}
        </Box>
    );
}

interface Props {
    label: string;
    columns: Column[];
    rows: TableRow[];
    /** What its figures need at the usual text size. */
    minWidth?: number;
}

/** Up to five columns fit a small phone. With long figures or large text it scrolls sideways, so that none breaks. */
export function Table({ label, columns, rows, minWidth = 320 }: Props) {
    const { colors } = useAppTheme();
    const width = minWidth * textScale;
    const scrolls = width > Math.min(useWindowDimensions().width, COLUMN_WIDTH);
    const table = (
        <Box role="table" aria-label={label} style={scrolls && { width }}>
            <Box style={[styles.row, { backgroundColor: colors.elevation.level2, borderColor: colors.outlineVariant }]}>
                <Cells role="columnheader" columns={columns} cells={columns.map((column) => column.title)} strong />
            </Box>
            {rows.map(({ key, cells, note, strong, testID }) => (
                <Box key={key} testID={testID} style={[styles.row, { borderColor: colors.outlineVariant }]}>
                    <Cells role="cell" columns={columns} cells={cells} strong={strong} />
                    {note ? (
                        <Box role="row">
                            <Text role="cell" variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                                {note}
                            </Text>
                        </Box>
                    ) : null}
                </Box>
            ))}
        </Box>
    );
    return scrolls ? (
        <ScrollView horizontal persistentScrollbar tabIndex={0} style={styles.scroller}>
            {table}
        </ScrollView>
    ) : (
        table
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: space.md, paddingVertical: 6, borderBottomWidth: StyleSheet.hairlineWidth },
    cells: { flexDirection: "row", alignItems: "center", gap: space.xs },
    text: { fontVariant: ["tabular-nums"], maxWidth: "100%" },
    scroller: { flexGrow: 0 },
});
