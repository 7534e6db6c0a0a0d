import { zodResolver } from "@hookform/resolvers/zod";
import { usualOpeningSavingsOf, withUsualSavings } from "@shg/core";
import type { Member, Paise } from "@shg/types";
import { useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { amountOrBlank, typed } from "../../forms/typed";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { useSave } from "../../forms/use-save";
import { useTranslation } from "../../i18n";

const schema = z.object({ amount: typed.amountOrZero() });

/** A figure that reached only some of those it was for. */
interface Unfinished {
    amount: Paise;
    /** These two as they were before it. */
    given: Member[];
    missed: Member[];
    reason: string;
}

/**
 * The "same for everyone" figure. It is one edit for each member, so that each has its own audit. An edit sets the
 * figure and does not add to it, so trying again doubles nothing.
 */
export function useSameSavings(members: readonly Member[]) {
    const { t } = useTranslation();
    const form = useForm({
        resolver: zodResolver(schema),
        defaultValues: { amount: amountOrBlank(usualOpeningSavingsOf(members)) },
    });
    const { save } = useSave();
    const [isSaving, setSaving] = useState(false);
    const [unfinished, setUnfinished] = useState<Unfinished>();
    const isUnderWay = useRef(false);
    const isBlank = useWatch({ control: form.control, name: "amount" }).trim() === "";
    // An emptied field is no order to wipe everyone's savings.
    const isDirty = form.formState.isDirty && !isBlank;
    const guard = useLeaveGuard(isDirty);

    // After a failure, one side of it would pass for exceptions. Only one who has since been given her own figure is.
    const holding = (earlier: Member[] = [], amount?: Paise) =>
        members.filter(({ id, openingSavings }) =>
            earlier.some((each) => each.id === id && openingSavings === (amount ?? each.openingSavings))
        );
    const stillMissed = holding(unfinished?.missed);
    const takers =
        stillMissed.length > 0
            ? [...holding(unfinished?.given, unfinished?.amount), ...stillMissed]
            : withUsualSavings(members);

    async function giveToAll(amount: Paise): Promise<boolean> {
        const outcome: Unfinished = { amount, given: [], missed: [], reason: "" };
        function onRefused(_refusal: unknown, reason: string): boolean {
            outcome.reason = reason;
            return true;
        }
        for (const member of takers) {
            const edit = { name: "editMember", params: { id: member.id }, body: { openingSavings: amount } } as const;
            const hasIt = member.openingSavings === amount || (await save(edit, { savedText: null, onRefused }));
            outcome[hasIt ? "given" : "missed"].push(member);
        }
        setUnfinished(outcome.missed.length > 0 ? outcome : undefined);
        return outcome.missed.length === 0;
    }

    function apply(then?: () => void): void {
        void form.handleSubmit(async ({ amount }) => {
            if (form.getValues("amount").trim() === "" || isUnderWay.current) return;
            isUnderWay.current = true;
            setSaving(true);
            const isDone = await giveToAll(amount);
            isUnderWay.current = false;
            setSaving(false);
            form.reset(form.getValues());
            if (isDone) then?.();
        })();
    }

    const names = stillMissed.map(({ name }) => name).join(", ");
    return {
        control: form.control,
        isBlank,
        isDirty,
        isUnapplied: isDirty || names !== "" || (!isBlank && takers.some((each) => each.openingSavings === 0)),
        failure: names && t("moveIn.savings.missed", { names, reason: unfinished?.reason }),
        applyAmount(amount: Paise): void {
            form.setValue("amount", amountOrBlank(amount), { shouldDirty: true });
            apply();
        },
        apply,
        isSaving,
        dialogs: guard.dialog,
    };
}
