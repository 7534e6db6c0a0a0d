import type { Content } from "@shg/reports";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Block } from "../../components/Block";
import { Money } from "../../components/Money";
import { Notice } from "../../components/Notice";
import { Subheading } from "../../components/Subheading";
import { ValueRow } from "../../components/ValueRow";

/** The same figures that head the file. */
export function ReportTotals({ content }: { content: Content }) {
    const { t } = useTranslation();
    return (
        <View testID="report-totals">
            {content.isEmpty && (
                <Block>
                    <Notice title={t("reports.noEntries")}>{t("reports.noEntriesHint")}</Notice>
                </Block>
            )}
            {content.summary.map(({ title, totals }) => (
                <View key={title ?? ""}>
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
                </View>
            ))}
        </View>
    );
}
