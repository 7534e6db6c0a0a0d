import { shallowEqual } from "react-redux";
import type { SessionState } from "../state/session-slice";
import { useAppSelector } from "./StoreProvider";

export function useSession(): SessionState {
    return useAppSelector((state) => state.session);
}

export function useGroups() {
    return useAppSelector(
        ({ groups: { list, listStatus, lostAccessTo } }) => ({ groups: list, status: listStatus, lostAccessTo }),
        shallowEqual
    );
}

/** `offline` tells a first download that is waiting for signal from one that is under way. */
export function useOpenGroup() {
    return useAppSelector(
        ({ groups, sync }) => ({
            id: groups.openId,
            status: groups.openStatus,
            progress: groups.progress,
            offline: groups.openStatus === "downloading" && sync.offline,
        }),
        shallowEqual
    );
}
