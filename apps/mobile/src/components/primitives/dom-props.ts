// oxlint-disable-next-line import/no-unassigned-import -- a style sheet
import "./primitives.css";
import { StyleSheet } from "react-native-web";
import type { SharedProps } from "./props";

// In a browser the primitives are plain elements. react-native-web's View and Text each run a dozen hooks and work their
// styles out afresh, which is half of what opening a screen costs.

const resolvedStyles = new Map<string, ReturnType<typeof StyleSheet>>();

function resolved(style: unknown) {
    const key = JSON.stringify(style);
    const found = resolvedStyles.get(key) ?? StyleSheet(style);
    resolvedStyles.set(key, found);
    return found;
}

/** `baseClass` is from primitives.css. */
export function domProps(baseClass: string, { style, testID, ...rest }: SharedProps & { style?: unknown }) {
    const [className, inline] = resolved(style);
    return { ...rest, className: `${baseClass} ${className}`, style: inline ?? undefined, "data-testid": testID };
}
