import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import { clamp, rescale, type Range } from '@/lib/numbers';
import { DISABLED_OPACITY } from '@/theme/theme';

const SIDE = 140;
const HUB = 8;
const ARC_RADIUS = 66;
const HALF_TURN = { min: 0, max: 180 };
const VIEW_BOX = `${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`;

/** Degrees run clockwise from the left end of the dial. */
function point(degrees: number, distance: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(-distance * Math.cos(radians)).toFixed(2)} ${(-distance * Math.sin(radians)).toFixed(2)}`;
}

const arc = (from: number, to: number) =>
  `M${point(from, ARC_RADIUS)}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${point(to, ARC_RADIUS)}`;

const TICKS = Array.from(
  { length: 13 },
  (_, index) => `M${point(index * 15, 58)}L${point(index * 15, index % 3 === 0 ? 49 : 54)}`,
).join('');

interface DialProps {
  position: SharedValue<number>;
  /** The values at the two ends of the dial. */
  scale: Range;
  /** The part of the scale that can be reached. */
  limits?: Range;
  dimmed: boolean;
}

/** A needle that follows a slider on the UI thread. */
export function Dial({ position, scale, limits = scale, dimmed }: DialProps) {
  const colors = useColors();
  const { min, max } = scale;
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rescale(clamp(position.get(), min, max), { min, max }, HALF_TURN)}deg` }],
  }));
  const reachable = arc(rescale(limits.min, scale, HALF_TURN), rescale(limits.max, scale, HALF_TURN));

  return (
    <View aria-hidden style={[styles.window, dimmed && styles.dimmed]}>
      <Svg
        width={SIDE}
        height={SIDE}
        viewBox={VIEW_BOX}
        fill="none"
        strokeLinecap="round"
        style={styles.face}
      >
        <Path d={arc(HALF_TURN.min, HALF_TURN.max)} stroke={colors.border} strokeWidth={4} />
        <Path d={reachable} stroke={colors.icon} strokeWidth={4} />
        <Path d={TICKS} stroke={colors.strongBorder} strokeWidth={1.5} />
      </Svg>
      <Animated.View testID="dial-needle" style={[styles.face, turn]}>
        <Svg width={SIDE} height={SIDE} viewBox={VIEW_BOX}>
          <Path d="M0-3.5L-52-.75v1.5L0 3.5z" fill={colors.text} />
          <Circle r={HUB - 2} fill={colors.card} stroke={colors.text} strokeWidth={3} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { width: SIDE, height: SIDE / 2 + HUB, overflow: 'hidden', pointerEvents: 'none' },
  face: { position: 'absolute', width: SIDE, height: SIDE },
  dimmed: { opacity: DISABLED_OPACITY },
});
