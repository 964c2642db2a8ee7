import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';

export const DISH = 158;
export const KNOB = 62;

const centredBox = (side: number) => `${-side / 2} ${-side / 2} ${side} ${side}`;
const FILL = { width: '100%', height: '100%', style: StyleSheet.absoluteFill };

export const Dish = memo(function Dish() {
  const colors = useColors();
  return (
    <Svg {...FILL} viewBox={centredBox(DISH)}>
      <Circle r={78.5} fill={colors.card} stroke={colors.border} />
      <Circle r={50} fill={colors.page} stroke={colors.strongBorder} strokeDasharray="2 4.545" />
      <Path
        d="M0-67v9M0 67v-9M-67 0h9M67 0h-9"
        stroke={colors.strongBorder}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
});

/** Drawn at the top of the rim, brightest in its middle. */
export const RimArc = memo(function RimArc() {
  const pen = { fill: 'none', stroke: useColors().icon, strokeWidth: 5, strokeLinecap: 'round' } as const;
  return (
    <Svg {...FILL} viewBox={centredBox(DISH)}>
      <Path {...pen} d="M-61.4-43A75 75 0 0 1 61.4-43" opacity={0.2} />
      <Path {...pen} d="M-48.2-57.5A75 75 0 0 1 48.2-57.5" opacity={0.4} />
      <Path {...pen} d="M-31.7-68A75 75 0 0 1 31.7-68" />
    </Svg>
  );
});

export const Knob = memo(function Knob() {
  const colors = useColors();
  const shade = useId().replace(/\W/g, '');
  return (
    <Svg {...FILL} viewBox={centredBox(KNOB)}>
      <Defs>
        <LinearGradient id={shade} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.onPrimary} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.onPrimary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Circle r={30.5} fill={colors.raised} />
      <Circle r={30.5} fill={`url(#${shade})`} stroke={colors.strongBorder} />
      <Circle r={21} fill={colors.card} stroke={colors.divider} />
      <Circle r={9} fill={colors.icon} />
    </Svg>
  );
});
