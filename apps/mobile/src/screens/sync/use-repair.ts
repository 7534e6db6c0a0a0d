import { type Result, useAppStore } from "@shg/redux";
import { errorText } from "@shg/translations";
import { useRef } from "react";
import { showErrorToast, showToast } from "../../components/toast";
import { useTranslation } from "../../i18n";

/** Runs one repair of a failed item at a time, and says how it went. */
export function useRepair(): (repair: () => Promise<Result>, doneText: string) => void {
    const { t } = useTranslation();
    const app = useAppStore();
    const isUnderWay = useRef(false);

    async function run(repair: () => Promise<Result>, doneText: string): Promise<void> {
        if (isUnderWay.current) return;
        isUnderWay.current = true;
        const result = await repair().finally(() => (isUnderWay.current = false));
        if (result.ok) showToast(doneText);
        else showErrorToast(errorText(t, result.error, app.books()));
    }
    return (repair, doneText) => void run(repair, doneText);
}
