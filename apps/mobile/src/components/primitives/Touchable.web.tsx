import { domProps } from "./dom-props";
import type { TouchableProps } from "./props";

export function Touchable({ onPress, disabled, borderless: _always, ...props }: TouchableProps) {
    return <button {...domProps("box touchable", props)} type="button" disabled={disabled} onClick={() => onPress()} />;
}
