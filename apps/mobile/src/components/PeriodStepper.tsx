import { parsePeriod } from "@shg/core";
import { formatPeriod } from "@shg/translations";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { radius, TOUCH_TARGET } from "../theme";
import { Icon } from "./Icon";
import { MonthDialog } from "./MonthDialog";
import { PeriodArrows, type PeriodProps } from "./PeriodArrows";
import { Box } from "./primitives/Box";
import { Touchable } from "./primitives/Touchable";
import { Text } from "./Text";

/** Steps through periods. A month's name can be tapped to pick one that is far away. */
export function PeriodStepper(props: PeriodProps) {
    const { t } = useTranslation();
    const [isPicking, setPicking] = useState(false);
    const name = (
        <Text variant="titleMedium" style={styles.name}>
            {formatPeriod(t, props.value)}
        </Text>
    );
    if (parsePeriod(props.value).kind !== "month") return <PeriodArrows {...props}>{name}</PeriodArrows>;
    return (
        <>
            <PeriodArrows {...props}>
                <Touchable borderless role="button" onPress={() => setPicking(true)} style={styles.target}>
                    <Box style={styles.row}>
                        {name}
                        <Icon name="menu-down" />
                    </Box>
                </Touchable>
            </PeriodArrows>
            {isPicking && <MonthDialog {...props} onClose={() => setPicking(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    target: { alignSelf: "stretch", minHeight: TOUCH_TARGET, justifyContent: "center", borderRadius: radius.pill },
    row: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
    name: { flexShrink: 1, textAlign: "center" },
});
