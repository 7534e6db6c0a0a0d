// oxlint-disable-next-line import/no-unassigned-import -- a style sheet
import "./primitives.css";
import type { CSSProperties } from "react";
import { unstable_createElement } from "react-native-web";
import type { SharedProps } from "./props";

// In a browser the primitives are plain elements. react-native-web's View and Text each run a dozen hooks and work their
// styles out afresh, which is half of what opening a screen costs.

const resolvedStyles = new Map<string, { className?: string; style?: CSSProperties }>();

function resolved(style: unknown) {
    const key = JSON.stringify(style);
    const found = resolvedStyles.get(key) ?? unstable_createElement("div", { style }).props;
    resolvedStyles.set(key, found);
    return found;
}

/** `baseClass` is from primitives.css. */
export function domProps(baseClass: string, { style, testID, ...rest }: SharedProps & { style?: unknown }) {
    const { className = "", style: inline } = resolved(style);
    return { ...rest, className: `${baseClass} ${className}`, style: inline, "data-testid": testID };
}
