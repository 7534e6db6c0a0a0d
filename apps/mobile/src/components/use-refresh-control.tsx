import { useRefresh } from "@shg/redux";
import { useState } from "react";
import { RefreshControl } from "react-native";
import { useAppTheme } from "../theme";

export function useRefreshControl() {
    const { colors } = useAppTheme();
    const refresh = useRefresh();
    const [isRefreshing, setRefreshing] = useState(false);
    const pull = () => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
    };
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={pull}
            colors={[colors.primary]}
            progressBackgroundColor={colors.elevation.level3}
            tintColor={colors.primary}
        />
    );
}
