import type { ReportDocument } from "@shg/reports";
import { useState } from "react";
import { showErrorToast } from "../../components/toast";
import { useTranslation } from "../../i18n";
import { exportPdf, exportWorkbook } from "../../platform/export-file";

const exporters = { pdf: exportPdf, excel: exportWorkbook };
type ExportFormat = keyof typeof exporters;

/** A file made this quickly would otherwise be made again by the second half of a double tap. */
const DOUBLE_TAP_MS = 700;

// One for the whole app: overlapping print jobs hang, and a second share sheet throws.
let isUnderWay = false;

export function useExport() {
    const { t } = useTranslation();
    const [busyFormat, setBusyFormat] = useState<ExportFormat>();

    async function run(format: ExportFormat, makeDocument: () => ReportDocument): Promise<void> {
        if (isUnderWay) return;
        isUnderWay = true;
        setBusyFormat(format);
        const tapsOver = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
        const hasFailed = await Promise.resolve()
            .then(() => exporters[format](makeDocument()))
            .then(
                () => false,
                () => true
            );
        await tapsOver;
        isUnderWay = false;
        setBusyFormat(undefined);
        if (hasFailed)
            showErrorToast(t("reports.failed"), {
                icon: "refresh",
                label: t("common.retry"),
                onPress: () => void run(format, makeDocument),
            });
    }

    return { exportAs: run, busyFormat };
}
