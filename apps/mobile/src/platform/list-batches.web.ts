import { InteractionManager } from "react-native-web";

/** With no deadline a list adds rows only in idle time, which Chrome can withhold for seconds after a tap. */
export function keepListsFilling(): void {
    InteractionManager.setDeadline(50);
}
