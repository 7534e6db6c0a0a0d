import { useAppSelector, useBooks, useHasPending } from "@shg/redux";
import { contentOf, documentOf, reportSubjects } from "@shg/reports";
import { accountName } from "@shg/translations";
import { StyleSheet } from "react-native";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { SelectInput } from "../../components/fields/SelectField";
import { PeriodStepper } from "../../components/PeriodStepper";
import { PinnedText } from "../../components/PinnedText";
import { Box } from "../../components/primitives/Box";
import { Screen } from "../../components/Screen";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { PDF_OPENS_PRINT_DIALOG } from "../../platform/export-file";
import { space } from "../../theme";
import { PeriodChips } from "../statements/PeriodChips";
import { FailedItemsBanner } from "../sync/FailedItemsBanner";
import { PendingTotalsNote } from "../sync/PendingTotalsNote";
import { ReportTotals } from "./ReportTotals";
import { useExport } from "./use-export";
import { useReportChoice } from "./use-report-choice";

const ALL_ACCOUNTS = "all";
const formats = [
    { format: "pdf", icon: "file-pdf-box" },
    { format: "excel", icon: "file-excel-outline" },
] as const;

export function Reports({ route }: ScreenProps<"Reports">) {
    const { t } = useTranslation();
    const language = useAppSelector((state) => state.session.language);
    const hasPending = useHasPending();
    const { request, ...choice } = useReportChoice(route.params);
    const { exportAs, busyFormat } = useExport();
    const { content, makeDocument, accountOptions } = useBooks(
        (books, today) => ({
            content: contentOf(t, books, request),
            makeDocument: () => documentOf(books, request, { t, language, today, hasPending }),
            accountOptions: choice.accounts.map((value) => ({ value, label: accountName(t, value, books) })),
        }),
        [t, language, hasPending, JSON.stringify(request)]
    );

    const buttons = (
        <Box style={styles.buttons}>
            {formats.map(({ format, icon }) => (
                <Button
                    key={format}
                    icon={icon}
                    label={t(`reports.formats.${format}`)}
                    busy={busyFormat === format}
                    onPress={() => void exportAs(format, makeDocument)}
                    style={styles.button}
                />
            ))}
        </Box>
    );
    const footer = (
        <>
            {PDF_OPENS_PRINT_DIALOG && <PinnedText font="note">{t("reports.saveAsPdf")}</PinnedText>}
            {buttons}
        </>
    );
    return (
        <Screen title={t("reports.title")} refreshable footer={footer}>
            <Block>
                <SelectInput
                    label={t("reports.which")}
                    options={reportSubjects.map((value) => ({ value, label: t(`reports.subjects.${value}`) }))}
                    value={request.subject}
                    onChange={choice.setSubject}
                />
                {request.subject === "passbook" && (
                    <SelectInput
                        label={t("common.member")}
                        options={choice.members.map(({ id, name }) => ({ value: id, label: name }))}
                        value={request.memberId}
                        onChange={choice.setMemberId}
                    />
                )}
                {request.subject === "cashBook" && (
                    <SelectInput
                        label={t("common.account")}
                        options={[{ value: ALL_ACCOUNTS, label: t("reports.allAccounts") }, ...accountOptions]}
                        value={request.account ?? ALL_ACCOUNTS}
                        onChange={choice.setAccount}
                    />
                )}
                <PeriodChips {...choice.chips} />
            </Block>
            <PeriodStepper {...choice.stepper} />
            <FailedItemsBanner />
            <ReportTotals content={content} />
            <PendingTotalsNote />
        </Screen>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1 },
});
