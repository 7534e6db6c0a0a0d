import { useNavigation } from "@react-navigation/native";
import { amountAsTyped, formatRupees, parseAmount } from "@shg/core";
import { formatMonth, problemText } from "@shg/translations";
import type { Id, IsoMonth, Member } from "@shg/types";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { AmountInput } from "../../components/fields/Input";
import { Box } from "../../components/primitives/Box";
import { Subheading } from "../../components/Subheading";
import { ValueRow } from "../../components/ValueRow";
import { amountOrBlank } from "../../forms/typed";
import { useTranslation } from "../../i18n";
import { space } from "../../theme";
import { EntryRow } from "../entries/EntryRow";
import { PenaltyChoices } from "./PenaltyChoices";
import { describeMonth } from "./saving-words";
import { SplitPreview } from "./SplitPreview";
import { useSheetLine } from "./use-sheet-line";

/** Anything but a plain tick. Every change goes straight to the draft, so closing it loses nothing. */
export function RowDialog({ member, month, onClose }: { member: Member; month: IsoMonth; onClose: () => void }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { line, entries, draft, mark } = useSheetLine(member, month);
    const { plan } = line;
    const [typed, setTyped] = useState(amountOrBlank(plan.saving));
    const [error, setError] = useState<string>();

    function type(text: string): void {
        const amount = parseAmount(text);
        setTyped(text);
        setError(undefined);
        if (!amount.ok || amount.value === 0) mark({ saving: undefined });
        else mark({ saving: amount.value === line.remaining ? "ticked" : amount.value });
    }
    function finish(): void {
        const amount = parseAmount(typed);
        if (amount.ok || amount.problem === "empty") onClose();
        else setError(problemText(t, amount.problem));
    }
    function openEntry(entryId: Id): void {
        onClose();
        navigation.navigate("EntryDetail", { entryId });
    }

    const actions = (
        <Box style={styles.actions}>
            <ValueRow flush strong label={t("savings.row.total")} amount={plan.total} />
            <Button icon="check" label={t("common.done")} onPress={finish} />
        </Box>
    );
    return (
        <Dialog title={member.name} onDismiss={finish} actions={actions}>
            <AmountInput
                autoFocus={line.remaining > 0 && line.penalties.length === 0}
                label={t("savings.row.amount")}
                hint={describeMonth(t, line)}
                error={error}
                value={typed}
                onChange={type}
                onSubmit={finish}
            />
            {line.arrears > 0 && plan.saving < line.remainingWithArrears && (
                <Button
                    mode="tonal"
                    icon="history"
                    label={t("savings.row.payAll", { amount: formatRupees(line.remainingWithArrears) })}
                    onPress={() => type(amountAsTyped(line.remainingWithArrears))}
                />
            )}
            {plan.saving > 0 && plan.saving !== line.remaining && (
                <SplitPreview
                    split={plan.split}
                    payAhead={draft.payAhead ?? false}
                    onPayAhead={(payAhead) => mark({ payAhead })}
                />
            )}
            <PenaltyChoices
                penalties={line.penalties}
                choices={draft.penalties ?? {}}
                onChange={(penalties) => mark({ penalties })}
            />
            {entries.length > 0 && (
                <Box style={styles.entries}>
                    <Subheading>{t("savings.row.recorded", { month: formatMonth(t, month) })}</Subheading>
                    {entries.map((entry) => (
                        <EntryRow key={entry.id} entry={entry} hideWho onPress={() => openEntry(entry.id)} />
                    ))}
                </Box>
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    actions: { flex: 1, gap: space.xs },
    entries: { marginHorizontal: -space.lg },
});
