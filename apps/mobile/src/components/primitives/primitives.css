/* React Native's defaults, but for `position: relative`, which gives each element a layer to paint.
   `:where` has no weight, so a component's own styles always win. */
:where(.box, .text) {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
}

:where(.box) {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
}

:where(.text) {
    font-weight: normal;
    text-align: left;
    white-space: pre-wrap;
    overflow-wrap: break-word;
}

:where(.touchable) {
    --tint: 28, 27, 31;
    background: none;
    cursor: pointer;
    touch-action: manipulation;
}

:where(.touchable:disabled) {
    cursor: auto;
}

@media (prefers-color-scheme: dark) {
    :where(.touchable) {
        --tint: 230, 225, 229;
    }
}

@media (hover: hover) {
    :where(.touchable:enabled:hover) {
        background-color: rgba(var(--tint), 0.06);
    }
}

/* A tint in place of Material's ripple, which would be laid out and painted afresh in every frame of the tap. */
:where(.touchable:active) {
    position: relative;
}

.touchable:enabled:active::after {
    content: "";
    position: absolute;
    inset: 0;
    border-radius: inherit;
    background: rgba(var(--tint), 0.12);
}
