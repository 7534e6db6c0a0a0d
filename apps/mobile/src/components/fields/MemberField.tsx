import { useBooks } from "@shg/redux";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "../../i18n";
import { Touchable } from "../primitives/Touchable";
import { Text } from "../Text";
import { FieldBox } from "./FieldBox";
import { FieldFrame } from "./FieldFrame";
import { MemberDialog, type Offer } from "./MemberDialog";
import { memoField } from "./memo-field";
import { type FieldProps, useField } from "./use-field";

export const MemberField = memoField(function MemberField<Values extends FieldValues, Output>({
    include,
    describe,
    ...props
}: FieldProps<Values, Output> & Offer) {
    const { t } = useTranslation();
    const { label, value, onChange, hint, error, frameRef } = useField(props);
    const name = useBooks((books) => books.members.get(value)?.name, [value]);
    const [isOpen, setOpen] = useState(false);
    const choose = (memberId: string) => {
        setOpen(false);
        onChange(memberId);
    };
    return (
        <FieldFrame hint={hint} error={error} frameRef={frameRef}>
            <Touchable role="button" onPress={() => setOpen(true)}>
                <FieldBox label={label} hasError={Boolean(error)} icon="menu-down">
                    <Text variant="bodyLarge">{name ?? t("common.choose")}</Text>
                </FieldBox>
            </Touchable>
            {isOpen && (
                <MemberDialog
                    title={label}
                    chosenId={value}
                    onChoose={choose}
                    onDismiss={() => setOpen(false)}
                    include={include}
                    describe={describe}
                />
            )}
        </FieldFrame>
    );
});
