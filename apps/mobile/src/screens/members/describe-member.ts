import type { Translate } from "@shg/translations";
import type { Member } from "@shg/types";

/** "Treasurer · Officer", "Member", "Officer · Does not save" or "Has left". */
export function describeMember(t: Translate, { active, title, role, saves }: Member): string {
    if (!active) return t("members.hasLeft");
    return [
        title !== "none" && t(`members.titles.${title}`),
        (title === "none" || role === "officer") && t(`members.roles.${role}`),
        !saves && t("members.doesNotSave"),
    ]
        .filter(Boolean)
        .join(" · ");
}
