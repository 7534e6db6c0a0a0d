import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../../theme";
import type { ChoiceProps, Option } from "../option";
import { FieldBox } from "./FieldBox";
import { FieldFrame, type FrameProps } from "./FieldFrame";
import { type FieldProps, useField } from "./use-field";

/** One of many, from the system's own list. It belongs to no form. */
export function SelectInput<Value extends string>({
    label,
    options,
    value,
    onChange,
    hint,
    error,
    frameRef,
}: ChoiceProps<Value> & FrameProps & { label: string }) {
    const { t } = useTranslation();
    const { colors, fonts } = useAppTheme();
    const [isFocused, setFocused] = useState(false);
    const chosen = options.find((option) => option.value === value);
    const choose = (picked: string) => {
        const option = options.find((each) => each.value === picked);
        if (option) onChange(option.value);
    };
    // iOS draws a wheel in place. Elsewhere the list opens from a control that lies unseen over our own text, which wraps.
    const isWheel = Platform.OS === "ios";
    const picker = (
        <Picker<string>
            accessibilityLabel={label}
            prompt={label}
            selectedValue={chosen?.value ?? ""}
            onValueChange={choose}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            itemStyle={[fonts.bodyLarge, { color: colors.onSurface }]}
            style={isWheel ? undefined : [fonts.bodyLarge, styles.unseen]}
        >
            {!chosen && <Picker.Item value="" label={t("common.choose")} />}
            {options.map((option) => (
                <Picker.Item key={option.value} value={option.value} label={option.label} />
            ))}
        </Picker>
    );
    return (
        <FieldFrame hint={hint} error={error} frameRef={frameRef}>
            <FieldBox
                label={label}
                hasError={Boolean(error)}
                isFocused={isFocused}
                icon={isWheel ? undefined : "menu-down"}
                cover={!isWheel && picker}
            >
                {isWheel ? picker : <Text variant="bodyLarge">{chosen?.label ?? t("common.choose")}</Text>}
            </FieldBox>
        </FieldFrame>
    );
}

export function SelectField<Values extends FieldValues, Output>({
    options,
    ...props
}: FieldProps<Values, Output> & { options: readonly Option[] }) {
    return <SelectInput {...useField(props)} options={options} />;
}

const styles = StyleSheet.create({ unseen: { width: "100%", height: "100%", opacity: 0 } });
