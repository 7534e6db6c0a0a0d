import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { COLUMN_WIDTH, space, textScale, useAppTheme } from "../theme";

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
        <View role="row" style={styles.cells}>
            {columns.map(({ title, flex = 1, align }, index) => {
                const cell = cells[index];
                const side = align ?? (index === 0 ? "left" : "right");
                return (
                    <View key={title} role={role} style={{ flex, alignItems: alignments[side] }}>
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
                    </View>
                );
            })}
        </View>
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
        <View role="table" aria-label={label} style={scrolls && { width }}>
            <View
                style={[styles.row, { backgroundColor: colors.elevation.level2, borderColor: colors.outlineVariant }]}
            >
                <Cells role="columnheader" columns={columns} cells={columns.map((column) => column.title)} strong />
            </View>
            {rows.map(({ key, cells, note, strong, testID }) => (
                <View key={key} testID={testID} style={[styles.row, { borderColor: colors.outlineVariant }]}>
                    <Cells role="cell" columns={columns} cells={cells} strong={strong} />
                    {note ? (
                        <View role="row">
                            <Text role="cell" variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                                {note}
                            </Text>
                        </View>
                    ) : null}
                </View>
            ))}
        </View>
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
