import { Dimensions } from "react-native";

const SMALL_PHONE_HEIGHT = 640;

/** How many rows fill this window, given how many fill a small phone's. */
export function rowsFilling(onSmallPhone: number): number {
    return Math.ceil((onSmallPhone * Dimensions.get("window").height) / SMALL_PHONE_HEIGHT);
}
