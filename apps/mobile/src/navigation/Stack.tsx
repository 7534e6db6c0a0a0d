import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { RootParams } from "./types";

export const Stack = createNativeStackNavigator<RootParams>();
