import { useId, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import { linePath, type Point, type Size } from '@/lib/readings/chart';

/** Room around the plot for the dots and the stroke at its edges. */
const BLEED = 8;

interface TraceProps extends Size {
  points: readonly Point[];
  isStale: boolean;
  strokeWidth: number;
  /** Heights at which a grid line runs behind the trace. */
  gridYs?: readonly number[];
}

/** A line over a fading fill, which ends in a dot. It covers its parent, and its children are drawn on top. */
export function Trace(props: PropsWithChildren<TraceProps>) {
  const { points, width, height, isStale, strokeWidth, gridYs, children } = props;
  const colors = useColors();
  const fillId = useId().replace(/\W/g, '');
  const ink = isStale ? colors.text : colors.icon;
  const strength = isStale ? 0.45 : 1;
  const end = points.at(-1);
  if (!end || width === 0) return null;
  const line = linePath(points);
  const [outerWidth, outerHeight] = [width + 2 * BLEED, height + 2 * BLEED];

  return (
    <View aria-hidden style={{ position: 'absolute', inset: -BLEED, pointerEvents: 'none' }}>
      <Svg
        width={outerWidth}
        height={outerHeight}
        viewBox={`${-BLEED} ${-BLEED} ${outerWidth} ${outerHeight}`}
      >
        <Defs>
          <LinearGradient id={fillId} x1={0} y1={0} x2={0} y2={height} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={ink} stopOpacity={0.28 * strength} />
            <Stop offset={1} stopColor={ink} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {gridYs && <Path d={gridYs.map((y) => `M0 ${y}H${width}`).join('')} stroke={colors.divider} />}
        {points.length > 1 && <Path d={`${line}V${height}H0Z`} fill={`url(#${fillId})`} />}
        <Path
          testID="trace"
          d={line}
          fill="none"
          stroke={ink}
          strokeOpacity={strength}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle
          cx={end.x}
          cy={end.y}
          r={strokeWidth * 1.75}
          fill={ink}
          fillOpacity={strength}
          stroke={ink}
          strokeOpacity={isStale ? 0 : 0.2}
          strokeWidth={strokeWidth * 3.5}
        />
        {children}
      </Svg>
    </View>
  );
}
