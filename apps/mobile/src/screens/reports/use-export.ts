import { succeeds } from "@shg/redux";
import type { ReportDocument } from "@shg/reports";
import { useState, useSyncExternalStore } from "react";
import { showErrorToast } from "../../components/toast";
import { watchedValue } from "../../components/watched-value";
import { useTranslation } from "../../i18n";
import { exportPdf, exportWorkbook } from "../../platform/export-file";

const exporters = { pdf: exportPdf, excel: exportWorkbook };
type ExportFormat = keyof typeof exporters;

/** A file made this quickly would otherwise be made again by the second half of a double tap. */
const DOUBLE_TAP_MS = 700;

// One for the whole app: overlapping print jobs hang, and a second share sheet throws.
const underWay = watchedValue<ExportFormat | undefined>(undefined);

export function useExport() {
    const { t } = useTranslation();
    const formatUnderWay = useSyncExternalStore(underWay.subscribe, underWay.read);
    const [justTapped, setJustTapped] = useState<ExportFormat>();

    async function run(format: ExportFormat, makeDocument: () => ReportDocument): Promise<void> {
        if (underWay.read() || justTapped) return;
        underWay.set(format);
        setJustTapped(format);
        const tapsOver = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
        const exporting = Promise.resolve().then(() => exporters[format](makeDocument()));
        const hasFailed = !(await succeeds(() => exporting));
        underWay.set(undefined);
        await tapsOver;
        setJustTapped(undefined);
        if (hasFailed)
            showErrorToast(t("reports.failed"), {
                icon: "refresh",
                label: t("common.retry"),
                onPress: () => void run(format, makeDocument),
            });
    }

    return { exportAs: run, busyFormat: formatUnderWay ?? justTapped };
}
