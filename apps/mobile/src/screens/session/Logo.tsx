import Svg, { Circle, G, Path } from "react-native-svg";
import { useAppTheme } from "../../theme";
import { logo } from "../../theme/logo";

export function Logo({ size }: { size: number }) {
    const { colors } = useAppTheme();
    return (
        <Svg width={size} height={size} viewBox="-62 -62 124 124" aria-hidden>
            <Circle r={62} fill={colors.primary} />
            <G fill={colors.onPrimary}>
                {logo.heads.map(({ x, y }) => (
                    <Circle key={`${x} ${y}`} cx={x} cy={y} r={logo.headRadius} />
                ))}
            </G>
            <Path
                d={logo.strokes}
                fill="none"
                stroke={colors.onPrimary}
                strokeWidth={logo.strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
