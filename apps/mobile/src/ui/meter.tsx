import type { ReactElement } from "react";
import { View } from "react-native";
import { Line, Rect, Svg } from "react-native-svg";
import type { Tone } from "./tokens";
import { useColors } from "./use-colors";

interface MeterProps {
  /** The value at the right end. The left end is zero. */
  max: number;
  from?: number;
  to: number;
  /** A value to measure against, drawn as a tick. */
  mark?: number;
  tone: Tone;
}

const HEIGHT = 16;
const BAR = { y: 5, height: 6, rx: 3 };

/** A value or a range on a scale. It only illustrates, so give its figures in words beside it. */
export function Meter({ max, from = 0, to, mark, tone }: MeterProps): ReactElement {
  const colors = useColors();
  const share = (value: number): string => `${max > 0 ? Math.min(value / max, 1) * 100 : 0}%`;
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...BAR} width="100%" fill={colors.hairline} />
        <Rect {...BAR} x={share(from)} width={share(to - from)} fill={colors[tone]} />
        {mark !== undefined && (
          <Line
            x1={share(mark)}
            x2={share(mark)}
            y1={1}
            y2={HEIGHT - 1}
            stroke={colors.ink}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}
