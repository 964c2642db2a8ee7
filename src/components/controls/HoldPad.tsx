import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '@/hooks/useHaptics';
import { useHold, type HoldEnd } from '@/hooks/useHold';
import { useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { DISABLED_OPACITY, radius, space } from '@/theme/theme';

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
  const styles = useStyles();
  const haptic = useHaptics();
  const isDown = useSharedValue(false);
  const { begin, lift, isHeld } = useHold({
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
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(!disabled)
        .minDistance(0)
        .onBegin(() => {
          scheduleOnRN(begin);
          isDown.set(true);
        })
        .onFinalize(() => {
          scheduleOnRN(lift);
          isDown.set(false);
        }),
    [disabled, begin, lift, isDown],
  );
  const glow = useAnimatedStyle(() => ({ opacity: isDown.get() ? 1 : 0 }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={disabled}
        accessibilityHint={t('controls.holdHint')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => (isHeld() ? lift() : begin())}
        style={[styles.pad, style, disabled && styles.disabled]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.glow, glow]} />
        {children}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  glow: {
    borderRadius: radius.card - 1,
    borderWidth: 2,
    borderColor: colors.icon,
    backgroundColor: colors.primaryWash,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
