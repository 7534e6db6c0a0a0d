import type { ActivityCategory } from "@shg/types";
import type { IconName } from "../../components/Icon";

export const categoryIcons: Record<ActivityCategory, IconName> = {
    dairy: "cow",
    farming: "sprout-outline",
    handicrafts: "basket-outline",
    other: "store-outline",
};
