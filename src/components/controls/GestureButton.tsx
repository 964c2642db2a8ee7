import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '@/hooks/useStableCallback';
import { DISABLED_OPACITY, motion, radius, size } from '@/theme/theme';
import { ignoreRestOfTouch, tapAccess } from './access/access';
import { holdGesture } from './holdGesture';

const TAP_SLOP = 16;
const SLOWEST_TAP_MS = 60_000;
const PRESSED_OPACITY = 0.8;

interface GestureButtonProps {
  /** Read out by screen readers. */
  label: string;
  /** A scroll can start on a button that acts on `lift`. */
  actsOn: 'touch' | 'lift';
  disabled: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A button that works while other fingers hold controls. Android then gives a Pressable no touches. */
export function GestureButton(props: PropsWithChildren<GestureButtonProps>) {
  const { label, actsOn, disabled, onPress, style, children } = props;
  const isDown = useSharedValue(false);
  const press = useStableCallback(() => {
    if (disabled) return;
    onPress();
    if (actsOn === 'touch') ignoreRestOfTouch();
  });
  const gesture = useMemo(() => {
    const down = () => {
      'worklet';
      if (actsOn === 'touch') scheduleOnRN(press);
      isDown.set(true);
    };
    const up = () => {
      'worklet';
      isDown.set(false);
    };
    if (actsOn === 'touch') return holdGesture(disabled, down, up);
    return Gesture.Tap()
      .enabled(!disabled)
      .maxDistance(TAP_SLOP)
      .maxDuration(SLOWEST_TAP_MS)
      .onBegin(down)
      .onStart(() => scheduleOnRN(press))
      .onFinalize(up);
  }, [actsOn, disabled, isDown, press]);
  const look = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : isDown.get() ? PRESSED_OPACITY : 1,
    transform: [{ scale: isDown.get() ? motion.pressScale : 1 }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction={actsOn === 'touch' ? 'none' : 'pan-y'}>
      <Animated.View
        {...tapAccess(press)}
        aria-label={label}
        aria-disabled={disabled}
        style={[styles.button, style, look]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
