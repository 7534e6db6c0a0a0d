import { createElement } from "react";
import { domProps } from "./dom-props";
import type { BareTextProps } from "./props";

export function BareText({ allowFontScaling: _scales, maxFontSizeMultiplier: _upTo, ...props }: BareTextProps) {
    const tag = props.role === "heading" ? `h${props["aria-level"] ?? 1}` : "div";
    return createElement(tag, { ...domProps("text", props), dir: "ltr" });
}
