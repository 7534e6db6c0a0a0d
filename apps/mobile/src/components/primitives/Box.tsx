import type { ComponentType } from "react";
import { View } from "react-native";
import type { BoxProps } from "./props";

/** A View that only lays its children out. */
export const Box: ComponentType<BoxProps> = View;
