import type { AppStore } from "@shg/redux";
import type { Id } from "@shg/types";

let next: { groupId: Id; screen: "MoveIn" } | undefined;

/** Opens a group, which replaces the whole stack with its home, and with `screen` on top if one is given. */
export function enterGroup(app: AppStore, groupId: Id, screen?: "MoveIn"): void {
    next = screen && { groupId, screen };
    void app.openGroup(groupId);
}

export function screensOnEntering(groupId: Id | null): ("GroupHome" | "MoveIn")[] {
    return next?.groupId === groupId ? ["GroupHome", next.screen] : ["GroupHome"];
}
