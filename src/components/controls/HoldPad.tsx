import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '@/hooks/useHaptics';
import { useHold, type HoldEnd } from '@/hooks/useHold';
import { useT } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { DISABLED_OPACITY, motion, radius, space } from '@/theme/theme';
import { holdAccess } from './access/access';
import { holdGesture } from './holdGesture';

interface HoldPadProps {
  /** Read out by screen readers. */
  label: string;
  disabled: boolean;
  onPress(): void;
  onRelease(how: HoldEnd): void;
  style?: StyleProp<ViewStyle>;
}

/**
 * A pad that acts from touch down to lift. It is a gesture and not a Pressable, because two Pressables
 * cannot be held together, and one reports a quick lift 130 ms late.
 */
export function HoldPad({
  label,
  disabled,
  onPress,
  onRelease,
  style,
  children,
}: PropsWithChildren<HoldPadProps>) {
  const t = useT();
  const { card, border, primaryWash, icon } = useColors();
  const haptic = useHaptics();
  const isDown = useSharedValue(false);
  const hold = useHold({
    disabled,
    onBegin() {
      onPress();
      isDown.set(true);
      haptic('press');
    },
    onEnd(how) {
      onRelease(how);
      isDown.set(false);
    },
  });
  const { begin, lift } = hold;
  const gesture = useMemo(() => {
    const down = () => {
      'worklet';
      scheduleOnRN(begin);
      isDown.set(true);
    };
    const up = () => {
      'worklet';
      scheduleOnRN(lift);
      isDown.set(false);
    };
    return holdGesture(disabled, down, up);
  }, [disabled, begin, lift, isDown]);
  const look = useAnimatedStyle(() => ({
    backgroundColor: isDown.get() ? primaryWash : card,
    borderColor: isDown.get() ? icon : border,
    transform: [{ scale: isDown.get() ? motion.pressScale : 1 }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...holdAccess(hold)}
        aria-label={label}
        aria-disabled={disabled}
        accessibilityHint={t('controls.holdHint')}
        style={[styles.pad, style, look, disabled && styles.disabled]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
