// oxlint-disable-next-line import/no-unassigned-import -- uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { App } from "./start/App";

registerRootComponent(App);
