import { amountAsTyped } from "@shg/core";
import type { IsoDate, Paise } from "@shg/types";
import { useEffect, useEffectEvent, useRef } from "react";

interface Form {
    clearErrors(name: "amount"): void;
    setValue(name: "amount", text: string): void;
    watch(listener: (values: unknown, change: { name?: string; type?: string }) => void): { unsubscribe(): void };
}

/** The amount follows the date until she types her own. It must not follow the books, which saving changes. */
export function useOfferedAmount(form: Form, date: IsoDate, amount: Paise): void {
    const hasTyped = useRef(false);
    const offer = useEffectEvent((day: IsoDate) => {
        if (hasTyped.current || day === "") return;
        form.setValue("amount", amountAsTyped(amount));
        form.clearErrors("amount");
    });
    const watchTyping = useEffectEvent(() =>
        form.watch((_values, { name, type }) => (hasTyped.current ||= name === "amount" && type === "change"))
    );
    useEffect(() => offer(date), [date]);
    useEffect(() => {
        const changes = watchTyping();
        return () => changes.unsubscribe();
    }, []);
}
