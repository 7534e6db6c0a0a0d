import type { ComponentType } from "react";
import { Text } from "react-native";
import type { BareTextProps } from "./props";

/** Text with no font or colour of the theme's. */
export const BareText: ComponentType<BareTextProps> = Text;
