import { createContext } from "react";
import type { View } from "react-native";

/** The room that a list must leave at its end, for the "+" button or the home bar. */
export const BottomClearance = createContext(0);

/** Scrolls a part of the screen's body into view. */
export const Reveal = createContext<(view: View | null) => void>(() => undefined);
