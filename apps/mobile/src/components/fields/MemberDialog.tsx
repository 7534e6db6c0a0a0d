import { isSaver, matchesSearch, membersInOrder } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Member } from "@shg/types";
import { useState } from "react";
import { useTranslation } from "../../i18n";
import { Button } from "../Button";
import { CheckRow } from "../CheckRow";
import { Dialog } from "../Dialog";
import { Hint } from "../Hint";
import { Box } from "../primitives/Box";
import { Input } from "./Input";

const SEARCH_FROM = 21;
const MOST_SHOWN = 40;

export interface Offer {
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

export function MemberDialog({ title, chosenId, onChoose, onDismiss, include, describe }: DialogProps) {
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
            <Box role="radiogroup" aria-label={title}>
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
            </Box>
            {found.length === 0 && <Hint>{t(offered.length === 0 ? "common.noMembers" : "common.noMatches")}</Hint>}
            {found.length > MOST_SHOWN && <Hint>{t("common.searchForMore")}</Hint>}
        </Dialog>
    );
}
