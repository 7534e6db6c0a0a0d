// The stack would hide it with `display: none`, and it would have to be laid out afresh when she comes back.
export const coveredScreen = CSS.supports("content-visibility", "hidden")
    ? { options: { presentation: "transparentModal" }, style: { contentVisibility: "hidden" } }
    : { options: {} };
