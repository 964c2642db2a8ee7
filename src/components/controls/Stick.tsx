import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '@/hooks/useHaptics';
import { useHold } from '@/hooks/useHold';
import { useStableCallback } from '@/hooks/useStableCallback';
import { themedStyles } from '@/hooks/useTheme';
import { DISABLED_OPACITY, motion, radius } from '@/theme/theme';

const DISH = 158;
const KNOB_SHARE = 62 / DISH;

interface StickProps {
  /** Read out by screen readers. */
  label: string;
  disabled: boolean;
  /** Each axis runs from -1 to 1, with right and up positive. Never called after `onRelease`. */
  onMove(x: number, y: number): void;
  onRelease(): void;
  size?: number;
  testID?: string;
}

export function Stick({ label, disabled, onMove, onRelease, size = DISH, testID }: StickProps) {
  const styles = useStyles();
  const haptic = useHaptics();
  const push = useSharedValue({ x: 0, y: 0 });
  const knob = size * KNOB_SHARE;
  const reach = (size - knob) / 2;
  const { begin, lift, isHeld } = useHold({ disabled, onBegin: () => haptic('press'), onEnd: onRelease });
  const move = useStableCallback((x: number, y: number) => {
    if (isHeld()) onMove(x, y);
  });
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(!disabled)
        .minDistance(0)
        .onBegin(() => scheduleOnRN(begin))
        .onUpdate(({ translationX, translationY }) => {
          const length = Math.max(reach, Math.hypot(translationX, translationY));
          push.set({ x: translationX / length, y: translationY / length });
          scheduleOnRN(move, translationX / length, -translationY / length);
        })
        .onFinalize(() => {
          scheduleOnRN(lift);
          push.set(withTiming({ x: 0, y: 0 }, { duration: motion.stickReturnMs }));
        }),
    [disabled, begin, lift, move, push, reach],
  );
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: push.get().x * reach }, { translateY: push.get().y * reach }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="group"
        aria-label={label}
        aria-disabled={disabled}
        testID={testID}
        style={[styles.dish, { width: size, height: size }, disabled && styles.disabled]}
      >
        <Animated.View style={[styles.knob, { width: knob, height: knob }, follow]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  dish: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  knob: { borderRadius: radius.round, backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
}));
