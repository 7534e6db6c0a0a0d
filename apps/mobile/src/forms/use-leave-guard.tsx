import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { LeaveQuestion } from "../components/LeaveQuestion";
import { guardUnload } from "../platform/page";

/**
 * Asks before typed work is dropped by Back or by closing the tab. Render `dialog`, and call `allowLeaving` before
 * navigating away after a save.
 */
export function useLeaveGuard(hasTypedWork: boolean) {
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
        <LeaveQuestion onLeave={() => navigation.dispatch(blocked)} onStay={() => setBlocked(undefined)} />
    );
    return { dialog, allowLeaving: () => void (isAllowed.current = true) };
}
