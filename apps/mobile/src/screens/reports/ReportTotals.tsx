import type { Content } from "@shg/reports";
import { Block } from "../../components/Block";
import { Money } from "../../components/Money";
import { Notice } from "../../components/Notice";
import { Box } from "../../components/primitives/Box";
import { Subheading } from "../../components/Subheading";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";

/** The same figures that head the file. */
export function ReportTotals({ content }: { content: Content }) {
    const { t } = useTranslation();
    return (
        <Box testID="report-totals">
            {content.isEmpty && (
                <Block>
                    <Notice title={t("reports.noEntries")}>{t("reports.noEntriesHint")}</Notice>
                </Block>
            )}
            {content.summary.map(({ title, totals }) => (
                <Box key={title ?? ""}>
                    {title ? <Subheading>{title}</Subheading> : null}
                    {totals.map(({ label, amount, isMain }) => (
                        <ValueRow
                            key={label}
                            testID="report-total"
                            label={label}
                            strong={isMain}
                            value={<Money amount={amount} alwaysPaise variant={isMain ? "titleMedium" : "bodyLarge"} />}
                        />
                    ))}
                </Box>
            ))}
            {content.remark && (
                <Block>
                    <Notice tone="neutral">{content.remark}</Notice>
                </Block>
            )}
        </Box>
    );
}
