import { PatientStore } from "@shg/redux";
import { type ReactElement, useContext, useState } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { useTranslation } from "../i18n";
import { keepListsFilling } from "../platform/list-batches";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { rowsFilling } from "./rows-filling";
import { watchRowsInView } from "./rows-in-view";
import { BottomClearance } from "./screen-context";
import { useRefreshControl } from "./use-refresh-control";

keepListsFilling();

interface Props<Item> extends Pick<FlatListProps<Item>, "extraData" | "onEndReached" | "testID"> {
    items: readonly Item[];
    keyOf: (item: Item) => string;
    renderItem: (item: Item) => ReactElement | null;
    /** Scrolls away with the rows. */
    header?: ReactElement | null;
    footer?: ReactElement | null;
    empty?: EmptyStateProps;
    /** The search text: while there is one, an empty list says that nothing matches. */
    query?: string;
    /** How many rows fill a small phone's screen, where tall rows or a header leave room for only a few. */
    rowsInView?: number;
    /** For a list whose rows one tap can all change: those in view are then redrawn first. */
    changesAtOnce?: boolean;
}

/** A virtualised list for `<Screen body="list">`. Subheadings are items like any other. */
export function List<Item>({
    items,
    keyOf,
    renderItem,
    header,
    footer,
    empty,
    query,
    rowsInView = 10,
    changesAtOnce,
    ...rest
}: Props<Item>) {
    const { t } = useTranslation();
    const paddingBottom = useContext(BottomClearance);
    const refreshControl = useRefreshControl();
    const [watched] = useState(() => (changesAtOnce ? watchRowsInView() : undefined));
    const noMatches = { icon: "magnify", title: t("common.noMatches"), hint: t("common.noMatchesHint") } as const;
    const emptyState = query?.trim() ? noMatches : empty;
    return (
        <FlatList
            {...rest}
            data={items}
            keyExtractor={keyOf}
            renderItem={({ item }) =>
                watched ? (
                    <PatientStore focus={watched.focusOf(keyOf(item))}>{renderItem(item)}</PatientStore>
                ) : (
                    renderItem(item)
                )
            }
            onViewableItemsChanged={watched?.onViewableItemsChanged}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            ListEmptyComponent={emptyState && <EmptyState {...emptyState} />}
            refreshControl={refreshControl}
            initialNumToRender={rowsFilling(rowsInView)}
            maxToRenderPerBatch={rowsInView}
            windowSize={3}
            // Android would otherwise drop the keyboard when a row's field scrolls out of view.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        />
    );
}
