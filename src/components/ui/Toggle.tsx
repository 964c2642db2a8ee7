import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { motion, radius, space } from '@/theme/theme';
import { Row } from './Stack';
import { Titled } from './Titled';
import { Touchable } from './Touchable';

const TRAVEL = 20;

/** The picture of a switch, for inside something that has the `switch` role. */
export function ToggleTrack({ value }: { value: boolean }) {
  const styles = useStyles();
  const travel = useLocale().direction === 'rtl' ? -TRAVEL : TRAVEL;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? travel : 0, { duration: motion.stickReturnMs }) }],
  }));
  return (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

export interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A name and hint with a switch beside them. The whole row is the target. */
export function ToggleRow({ label, hint, value, onChange, disabled }: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={{ paddingVertical: space.xs }}
    >
      <Row gap="md">
        <Titled fill title={label} hint={hint} />
        <ToggleTrack value={value} />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 30 + TRAVEL, padding: 3, borderRadius: radius.round, backgroundColor: colors.strongBorder },
  on: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.onPrimary },
}));
