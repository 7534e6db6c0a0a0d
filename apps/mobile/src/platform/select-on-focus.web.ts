import type { TextInputProps } from "react-native";

// react-native-web selects on a timer. On a busy phone her first digit can come sooner, and the second then replaces it.
export const selectOnFocus: Pick<TextInputProps, "selectTextOnFocus" | "onFocus"> = {
    onFocus({ target }) {
        if (!(target instanceof HTMLInputElement)) return;
        const { value } = target;
        target.select();
        // Safari drops a selection that is made during the tap.
        setTimeout(() => document.activeElement === target && target.value === value && target.select());
    },
};
