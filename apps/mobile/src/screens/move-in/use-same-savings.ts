import { zodResolver } from "@hookform/resolvers/zod";
import { amountAsTyped, usualOpeningSavingsOf, withUsualSavings } from "@shg/core";
import type { Member, Paise } from "@shg/types";
import { useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { typed } from "../../forms/typed";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { useSave } from "../../forms/use-save";

const schema = z.object({ amount: typed.amountOrZero() });

/** The "same for everyone" figure. It is one edit for each member, so that each has its own audit. */
export function useSameSavings(members: readonly Member[]) {
    const usual = usualOpeningSavingsOf(members);
    const form = useForm({
        resolver: zodResolver(schema),
        defaultValues: { amount: usual ? amountAsTyped(usual) : "" },
    });
    const { save, error } = useSave();
    const [isSaving, setSaving] = useState(false);
    // Kept through a failure halfway, after which the rest would look like exceptions.
    const takers = useRef<Member[]>(undefined);
    const isUnderWay = useRef(false);
    const text = useWatch({ control: form.control, name: "amount" });
    const isBlank = text.trim() === "";
    // An emptied field is no order to wipe everyone's savings.
    const isDirty = form.formState.isDirty && !isBlank;
    const guard = useLeaveGuard(isDirty);

    async function giveToAll(openingSavings: Paise): Promise<boolean> {
        takers.current ??= withUsualSavings(members);
        for (const { id } of takers.current) {
            const saved = await save(
                { name: "editMember", params: { id }, body: { openingSavings } },
                { savedText: null }
            );
            if (!saved) return false;
        }
        takers.current = undefined;
        return true;
    }

    function apply(then?: () => void): void {
        void form.handleSubmit(async ({ amount }) => {
            if (form.getValues("amount").trim() === "" || isUnderWay.current) return;
            isUnderWay.current = true;
            setSaving(true);
            const isDone = await giveToAll(amount);
            isUnderWay.current = false;
            setSaving(false);
            if (!isDone) return;
            form.reset(form.getValues());
            then?.();
        })();
    }

    return {
        control: form.control,
        isBlank,
        isDirty,
        isUnapplied: isDirty || (!isBlank && withUsualSavings(members).some((each) => each.openingSavings === 0)),
        applyAmount(amount: string): void {
            form.setValue("amount", amount, { shouldDirty: true });
            apply();
        },
        apply,
        isSaving,
        error,
        dialogs: guard.dialog,
    };
}
