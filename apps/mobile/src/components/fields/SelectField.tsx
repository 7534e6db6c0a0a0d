import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { useTranslation } from "../../i18n";
import { useAppTheme } from "../../theme";
import { Later } from "../Later";
import { Text } from "../Text";
import { FieldBox } from "./FieldBox";
import { FieldFrame } from "./FieldFrame";
import { optionsField, type OptionsInputProps } from "./options-field";

/** One of many, from the system's own list. It belongs to no form. */
export function SelectInput<Value extends string>({
    label,
    options,
    value,
    onChange,
    hint,
    error,
    frameRef,
}: OptionsInputProps<Value>) {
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
                cover={!isWheel && <Later>{picker}</Later>}
            >
                {isWheel ? picker : <Text variant="bodyLarge">{chosen?.label ?? t("common.choose")}</Text>}
            </FieldBox>
        </FieldFrame>
    );
}

export const SelectField = optionsField(SelectInput);

const styles = StyleSheet.create({ unseen: { width: "100%", height: "100%", opacity: 0 } });
