import { useIsFocused, useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "../i18n";
import { useBackButton } from "../platform/back-button";
import { COLUMN_WIDTH, hasLargeText, space, TOUCH_TARGET, useAppTheme } from "../theme";
import type { Action } from "./action";
import { IconButton } from "./IconButton";
import { Menu } from "./Menu";
import { PinnedText } from "./PinnedText";
import { Box } from "./primitives/Box";

/** A longer title would pass two lines, so it is set smaller. It is never cut short. */
const LONG_TITLE = hasLargeText ? 32 : 48;

export interface AppBarProps {
    title: string;
    subtitle?: string;
    /** At most two, shown as icons. The rest go in `menu`, with their words. */
    actions?: Action[];
    menu?: Action[];
    /** Adds a magnifier that turns the title into a search field. */
    search?: { value: string; onChange: (query: string) => void; placeholder?: string };
    /** Takes the place of going back, as in a guide with steps. */
    onBack?: () => void;
}

function OwnBack({ onBack }: { onBack: () => void }) {
    useBackButton(useIsFocused(), onBack);
    return null;
}

export function AppBar({ title, subtitle, actions, menu, search, onBack }: AppBarProps) {
    const { t } = useTranslation();
    const { colors, fonts } = useAppTheme();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const { key } = useRoute();
    const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
    const [isMenuOpen, setMenuOpen] = useState(false);
    const [isSearching, setSearching] = useState(false);

    const closeSearch = () => {
        search?.onChange("");
        setSearching(false);
    };
    const ownBack = isSearching ? closeSearch : onBack;
    const back = ownBack ?? (isFirst ? undefined : () => navigation.goBack());

    return (
        <Box role="banner" style={[styles.bar, { paddingTop: insets.top, backgroundColor: colors.elevation.level2 }]}>
            <Box style={styles.row}>
                {back && (
                    <IconButton
                        icon="arrow-left"
                        label={t(isSearching ? "common.closeSearch" : "common.back")}
                        onPress={back}
                    />
                )}
                {isSearching && search ? (
                    <TextInput
                        autoFocus
                        role="searchbox"
                        aria-label={t("common.search")}
                        enterKeyHint="search"
                        placeholder={search.placeholder ?? t("common.search")}
                        placeholderTextColor={colors.onSurfaceVariant}
                        value={search.value}
                        onChangeText={search.onChange}
                        style={[fonts.bodyLarge, styles.search, { color: colors.onSurface }]}
                    />
                ) : (
                    <>
                        <Box style={[styles.titles, !back && styles.firstTitles]}>
                            <PinnedText role="heading" font={title.length > LONG_TITLE ? "label" : "title"}>
                                {title}
                            </PinnedText>
                            {subtitle ? (
                                <PinnedText font="note" style={[styles.subtitle, { color: colors.onSurfaceVariant }]}>
                                    {subtitle}
                                </PinnedText>
                            ) : null}
                        </Box>
                        {search && (
                            <IconButton icon="magnify" label={t("common.search")} onPress={() => setSearching(true)} />
                        )}
                        {actions?.map((action) => (
                            <IconButton key={action.label} {...action} />
                        ))}
                    </>
                )}
                {menu && menu.length > 0 && (
                    <IconButton icon="dots-vertical" label={t("common.menu")} onPress={() => setMenuOpen(true)} />
                )}
            </Box>
            {ownBack && <OwnBack onBack={ownBack} />}
            {isMenuOpen && menu && <Menu items={menu} onDismiss={() => setMenuOpen(false)} />}
        </Box>
    );
}

const styles = StyleSheet.create({
    bar: { zIndex: 1, alignItems: "center", boxShadow: "0 1px 3px rgba(0, 0, 0, 0.2)" },
    row: {
        flexDirection: "row",
        alignItems: "center",
        width: "100%",
        maxWidth: COLUMN_WIDTH,
        minHeight: 56,
        paddingHorizontal: space.xs,
    },
    titles: { flex: 1, paddingHorizontal: space.xs, paddingVertical: space.xs },
    subtitle: { marginTop: -space.xs },
    firstTitles: { paddingLeft: space.md },
    search: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.sm,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
});
