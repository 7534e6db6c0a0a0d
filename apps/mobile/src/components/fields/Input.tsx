import { type RefObject, useRef, useState } from "react";
import { Pressable, StyleSheet, TextInput, type TextInputProps } from "react-native";
import { selectOnFocus } from "../../platform/select-on-focus";
import { space, useAppTheme } from "../../theme";
import { Box } from "../primitives/Box";
import { Text } from "../Text";
import { hideGoodNews } from "../toast";
import { FieldBox } from "./FieldBox";
import { FieldFrame, type FrameProps } from "./FieldFrame";

type Passed =
    | "autoFocus"
    | "autoCapitalize"
    | "autoComplete"
    | "autoCorrect"
    | "inputMode"
    | "multiline"
    | "placeholder"
    | "selectTextOnFocus"
    | "editable"
    | "testID";

export interface InputOptions extends Pick<TextInputProps, Passed> {
    prefix?: string;
    suffix?: string;
    /** For a field in a row: the label is read out, not shown. */
    compact?: boolean;
    /** The keyboard's Enter. */
    onSubmit?: () => void;
    /** The keyboard stays open after Enter, for one entry after another. */
    keepsFocus?: boolean;
}

export interface InputProps extends InputOptions, FrameProps {
    label: string;
    value: string;
    onChange: (text: string) => void;
    inputRef?: RefObject<TextInput | null>;
}

/** A filled text field that belongs to no form. In a form, use TextField and its kin. */
export function Input(props: InputProps) {
    const {
        label,
        value,
        onChange,
        prefix,
        suffix,
        compact,
        onSubmit,
        keepsFocus,
        selectTextOnFocus,
        hint,
        error,
        frameRef,
        inputRef,
        ...passed
    } = props;
    const { colors, fonts } = useAppTheme();
    const [isFocused, setFocused] = useState(false);
    const ownRef = useRef<TextInput>(null);
    const input = inputRef ?? ownRef;
    const selecting = selectTextOnFocus ? selectOnFocus : undefined;
    const focus: TextInputProps["onFocus"] = (event) => {
        selecting?.onFocus?.(event);
        setFocused(true);
        hideGoodNews();
    };
    return (
        <FieldFrame hint={hint} error={error} frameRef={frameRef}>
            <Pressable accessible={false} tabIndex={-1} onPress={() => input.current?.focus()}>
                <FieldBox label={compact ? undefined : label} hasError={Boolean(error)} isFocused={isFocused}>
                    <Box style={styles.row}>
                        {prefix && !value.startsWith(prefix) ? <Text variant="bodyLarge">{prefix}</Text> : null}
                        <TextInput
                            autoComplete="off"
                            {...passed}
                            {...selecting}
                            ref={input}
                            aria-label={label}
                            aria-invalid={Boolean(error)}
                            value={value}
                            onChangeText={onChange}
                            onSubmitEditing={onSubmit}
                            // The web build does not know `submitBehavior`.
                            blurOnSubmit={keepsFocus ? false : undefined}
                            onFocus={focus}
                            onBlur={() => setFocused(false)}
                            placeholderTextColor={colors.onSurfaceVariant}
                            cursorColor={colors.primary}
                            style={[
                                fonts.bodyLarge,
                                styles.input,
                                passed.multiline && { minHeight: 3 * fonts.bodyLarge.lineHeight },
                                { color: colors.onSurface },
                            ]}
                        />
                        {suffix ? <Text variant="bodyLarge">{suffix}</Text> : null}
                    </Box>
                </FieldBox>
            </Pressable>
        </FieldFrame>
    );
}

/** An Input with ₹ and the number pad. */
export function AmountInput(props: InputProps) {
    return <Input prefix="₹" inputMode="decimal" selectTextOnFocus {...props} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.xs },
    input: { flex: 1, minWidth: 0, padding: 0, textAlignVertical: "top", outlineWidth: 0, outlineStyle: "solid" },
});
