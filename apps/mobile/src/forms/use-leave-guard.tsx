import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../components/ConfirmDialog";
import { guardUnload } from "../platform/page";

/**
 * Asks before typed work is dropped by Back or by closing the tab. Render `dialog`, and call `allowLeaving` before
 * navigating away after a save.
 */
export function useLeaveGuard(hasTypedWork: boolean) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blocked, setBlocked] = useState<NavigationAction>();
    const isAllowed = useRef(false);

    usePreventRemove(hasTypedWork, ({ data: { action } }) =>
        isAllowed.current ? navigation.dispatch(action) : setBlocked(action)
    );
    useEffect(() => {
        if (!hasTypedWork) return undefined;
        isAllowed.current = false;
        return guardUnload();
    }, [hasTypedWork]);

    const dialog = blocked && (
        <ConfirmDialog
            title={t("common.leave.title")}
            message={t("common.leave.body")}
            cancelLabel={t("common.leave.stay")}
            confirm={{
                icon: "exit-to-app",
                label: t("common.leave.discard"),
                destructive: true,
                onPress: () => navigation.dispatch(blocked),
            }}
            onDismiss={() => setBlocked(undefined)}
        />
    );
    return { dialog, allowLeaving: () => void (isAllowed.current = true) };
}
