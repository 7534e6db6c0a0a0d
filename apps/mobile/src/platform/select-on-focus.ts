import type { TextInputProps } from "react-native";

/** For a field whose whole text is replaced by what she types. */
export const selectOnFocus: Pick<TextInputProps, "selectTextOnFocus" | "onFocus"> = { selectTextOnFocus: true };
