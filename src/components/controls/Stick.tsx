import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '@/hooks/useHaptics';
import { useHold } from '@/hooks/useHold';
import { useT } from '@/hooks/useLocale';
import { useStableCallback } from '@/hooks/useStableCallback';
import { withinDish } from '@/lib/controls/stick';
import { DISABLED_OPACITY, motion, radius } from '@/theme/theme';
import { stickAccess } from './access/access';
import { holdGesture } from './holdGesture';
import { Dish, DISH, Knob, KNOB, RimArc } from './StickArt';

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

function backToCentre() {
  'worklet';
  return withTiming({ x: 0, y: 0 }, { duration: motion.stickReturnMs });
}

/** A push counts from where the finger landed, so touching down causes no jump. */
export function Stick({ label, disabled, onMove, onRelease, size = DISH, testID }: StickProps) {
  const t = useT();
  const haptic = useHaptics();
  const push = useSharedValue({ x: 0, y: 0 });
  const followsFinger = useSharedValue(false);
  const knob = (size * KNOB) / DISH;
  const reach = (size - knob) / 2;

  const { begin, lift, isHeld } = useHold({
    disabled,
    onBegin: () => haptic('press'),
    onEnd(how) {
      onRelease();
      if (how === 'lifted') return;
      followsFinger.set(false);
      push.set(backToCentre());
    },
  });
  const move = useStableCallback((x: number, y: number) => {
    if (isHeld()) onMove(x, y);
  });

  const gesture = useMemo(() => {
    const down = () => {
      'worklet';
      scheduleOnRN(begin);
      followsFinger.set(true);
    };
    const up = () => {
      'worklet';
      scheduleOnRN(lift);
      followsFinger.set(false);
      push.set(backToCentre());
    };
    return holdGesture(disabled, down, up).onUpdate(({ translationX, translationY }) => {
      'worklet';
      if (!followsFinger.get()) return;
      const next = withinDish(translationX / reach, -translationY / reach);
      scheduleOnRN(move, next.x, next.y);
      push.set(next);
    });
  }, [disabled, begin, lift, move, push, followsFinger, reach]);

  function pushToward(x: number, y: number) {
    if (disabled) return;
    const next = withinDish(x, y);
    if (x === 0 && y === 0) lift();
    else begin();
    move(next.x, next.y);
    push.set(withTiming(next, { duration: motion.stickReturnMs }));
  }

  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: push.get().x * reach }, { translateY: -push.get().y * reach }],
  }));
  const point = useAnimatedStyle(() => ({
    opacity: Math.hypot(push.get().x, push.get().y),
    transform: [{ rotate: `${Math.atan2(push.get().x, push.get().y).toFixed(3)}rad` }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...stickAccess({ pushToward, nameOf: (way) => t(`controls.stick.${way}`) })}
        aria-label={label}
        aria-disabled={disabled}
        testID={testID}
        style={[styles.dish, { width: size, height: size }, disabled && styles.disabled]}
      >
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.art]}>
          <Dish />
          <Animated.View style={[StyleSheet.absoluteFill, point]}>
            <RimArc />
          </Animated.View>
          <Animated.View testID="stick-knob" style={[{ width: knob, height: knob }, follow]}>
            <Knob />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dish: { borderRadius: radius.round },
  art: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
});
