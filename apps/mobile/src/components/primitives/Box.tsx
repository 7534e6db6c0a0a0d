import type { ComponentType } from "react";
import { View } from "react-native";
import type { BoxProps } from "./props";

/** A View that only lays its children out. One that holds an absolute child must say `position: "relative"`. */
export const Box: ComponentType<BoxProps> = View;
