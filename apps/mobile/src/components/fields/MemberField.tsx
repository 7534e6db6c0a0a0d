import { isSaver, matchesSearch, membersInOrder } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Member } from "@shg/types";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Button } from "../Button";
import { CheckRow } from "../CheckRow";
import { Dialog } from "../Dialog";
import { Hint } from "../Hint";
import { FieldBox } from "./FieldBox";
import { FieldFrame } from "./FieldFrame";
import { Input } from "./Input";
import { type FieldProps, useField } from "./use-field";

const SEARCH_FROM = 21;
const MOST_SHOWN = 40;

interface Offer {
    /** Who may be chosen: active saving members by default. */
    include?: (member: Member) => boolean;
    /** Her second line: her husband or guardian by default, which tells two of one name apart. */
    describe?: (member: Member) => string;
}

interface DialogProps extends Offer {
    title: string;
    chosenId?: string;
    onChoose: (memberId: string) => void;
    onDismiss: () => void;
}

function MemberDialog({ title, chosenId, onChoose, onDismiss, include, describe }: DialogProps) {
    const { t } = useTranslation();
    const [query, setQuery] = useState("");
    const everyone = useBooks(membersInOrder);
    const offered = everyone.filter(include ?? isSaver);
    const found = offered.filter((member) => matchesSearch(member.name, query));
    return (
        <Dialog
            title={title}
            onDismiss={onDismiss}
            actions={<Button mode="text" icon="close" label={t("common.close")} onPress={onDismiss} />}
        >
            {offered.length >= SEARCH_FROM && <Input label={t("common.search")} value={query} onChange={setQuery} />}
            <View role="radiogroup" aria-label={title}>
                {found.slice(0, MOST_SHOWN).map((member) => (
                    <CheckRow
                        key={member.id}
                        flush
                        role="radio"
                        label={member.name}
                        description={describe ? describe(member) : member.spouseOrGuardian}
                        checked={member.id === chosenId}
                        onChange={() => onChoose(member.id)}
                    />
                ))}
            </View>
            {found.length === 0 && <Hint>{t(offered.length === 0 ? "common.noMembers" : "common.noMatches")}</Hint>}
            {found.length > MOST_SHOWN && <Hint>{t("common.searchForMore")}</Hint>}
        </Dialog>
    );
}

export function MemberField<Values extends FieldValues, Output>({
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
            <TouchableRipple role="button" onPress={() => setOpen(true)}>
                <FieldBox label={label} hasError={Boolean(error)} icon="menu-down">
                    <Text variant="bodyLarge">{name ?? t("common.choose")}</Text>
                </FieldBox>
            </TouchableRipple>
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
}
