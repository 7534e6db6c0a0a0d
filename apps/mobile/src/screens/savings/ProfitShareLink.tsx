import { useNavigation } from "@react-navigation/native";
import { shareableSurplus } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { useTranslation } from "../../i18n";

/** For where a treasurer reads the year's profit. Only officers see it, and only while there is some to share. */
export function ProfitShareLink() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOfficer = useIsOfficer();
    const hasProfit = useBooks((books, today) => shareableSurplus(books, today) > 0);
    if (!isOfficer || !hasProfit) return null;
    return (
        <Block>
            <Button
                mode="outlined"
                icon="chart-pie"
                label={t("savings.share.title")}
                onPress={() => navigation.navigate("ProfitShare")}
            />
        </Block>
    );
}
