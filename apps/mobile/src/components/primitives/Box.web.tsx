import { createElement } from "react";
import { domProps } from "./dom-props";
import type { BoxProps } from "./props";

const landmarks: Partial<Record<string, string>> = { banner: "header", main: "main", navigation: "nav" };

export function Box(props: BoxProps) {
    return createElement((props.role && landmarks[props.role]) ?? "div", domProps("box", props));
}
