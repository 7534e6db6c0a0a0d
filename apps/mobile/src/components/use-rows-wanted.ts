import { useState } from "react";

const FIRST_ROWS = 40;

/**
 * How many rows of a long list to work out: a few screens at first, twice as many whenever she nears the end, and a
 * few again when `listKey` says that it is another list.
 */
export function useRowsWanted(listKey = ""): [number, () => void] {
    const [state, setState] = useState({ listKey, rows: FIRST_ROWS });
    const rows = state.listKey === listKey ? state.rows : FIRST_ROWS;
    return [rows, () => setState({ listKey, rows: rows * 2 })];
}
