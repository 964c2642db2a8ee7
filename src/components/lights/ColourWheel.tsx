import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Direction } from '@/components/ui/Direction';
import { useT } from '@/hooks/useLocale';
import { colourOf } from '@/lib/lights/colour';
import { pointOf, tintAt, type Tint } from '@/lib/lights/wheel';
import { DISABLED_OPACITY, PALETTES, radius } from '@/theme/theme';
import { DISC_SHARE, WheelFace } from './WheelFace';

const THUMB = 30;
const HELD_SCALE = 1.3;
const SPOKEN_STEP_DEGREES = 15;

interface ColourWheelProps {
  size: number;
  tint: Tint;
  disabled: boolean;
  /** Each tint that the finger passes. Both callbacks must keep their identity. */
  onSlide(tint: Tint): void;
  onSettle(tint: Tint): void;
}

export function ColourWheel({ size, tint, disabled, onSlide, onSettle }: ColourWheelProps) {
  const t = useT();
  const { hue, saturation } = tint;
  const thumb = useSharedValue(tint);
  const isHeld = useSharedValue(false);

  useEffect(() => {
    // Decided on the UI thread, where the finger is ahead of what React has rendered.
    thumb.modify((held) => {
      'worklet';
      return isHeld.get() ? held : { ...held, hue, saturation };
    });
  }, [hue, saturation, thumb, isHeld]);

  const gesture = useMemo(() => {
    const centre = size / 2;
    const slideTo = ({ x, y }: { x: number; y: number }, isFirst: boolean) => {
      'worklet';
      const next = tintAt({ x: (x / centre - 1) / DISC_SHARE, y: (y / centre - 1) / DISC_SHARE });
      const isSame = next.hue === thumb.get().hue && next.saturation === thumb.get().saturation;
      if (!isHeld.get() || (isSame && !isFirst)) return;
      scheduleOnRN(onSlide, next);
      thumb.set(next);
    };
    return Gesture.Pan()
      .enabled(!disabled)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((touch) => {
        // On a phone the corners around the circle take touches too.
        isHeld.set(Math.hypot(touch.x - centre, touch.y - centre) <= centre);
        slideTo(touch, true);
      })
      .onUpdate((touch) => slideTo(touch, false))
      .onFinalize(() => {
        if (isHeld.get()) scheduleOnRN(onSettle, thumb.get());
        isHeld.set(false);
      });
  }, [size, disabled, onSlide, onSettle, thumb, isHeld]);

  const reach = (size / 2) * DISC_SHARE;
  const follow = useAnimatedStyle(() => {
    const { x, y } = pointOf(thumb.get());
    return {
      transform: [
        { translateX: x * reach },
        { translateY: y * reach },
        { scale: isHeld.get() ? HELD_SCALE : 1 },
      ],
    };
  });

  function turnBy(steps: number) {
    if (disabled) return;
    const turned = (Math.round(hue / SPOKEN_STEP_DEGREES) + steps) * SPOKEN_STEP_DEGREES;
    // White has no hue to turn.
    const next = { hue: (turned + 360) % 360, saturation: saturation || 100 };
    onSlide(next);
    onSettle(next);
  }

  return (
    <Direction direction="ltr" style={styles.centred}>
      <GestureDetector gesture={gesture} touchAction={disabled ? 'auto' : 'none'}>
        <View
          accessible
          role="slider"
          aria-label={t('lights.wheel')}
          aria-disabled={disabled}
          aria-valuemin={0}
          aria-valuemax={359}
          aria-valuenow={hue}
          aria-valuetext={t('lights.wheelValue', { hue, saturation })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => turnBy(nativeEvent.actionName === 'increment' ? 1 : -1)}
          style={[styles.centred, styles.wheel, { width: size, height: size }]}
        >
          <View needsOffscreenAlphaCompositing style={[styles.face, disabled && styles.disabled]}>
            <WheelFace size={size} />
          </View>
          <Animated.View style={[styles.thumb, follow]}>
            <View style={[styles.lens, { backgroundColor: colourOf(tint) }, disabled && styles.disabled]} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Direction>
  );
}

// The wheel is as bright in the dark theme, so the thumb keeps its light colours.
const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  wheel: { borderRadius: radius.round },
  face: { position: 'absolute', pointerEvents: 'none' },
  thumb: {
    width: THUMB,
    height: THUMB,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: PALETTES.light.strongBorder,
    backgroundColor: PALETTES.light.card,
    pointerEvents: 'none',
  },
  lens: { flex: 1, borderRadius: radius.round, borderWidth: 1, borderColor: PALETTES.light.border },
  disabled: { opacity: DISABLED_OPACITY },
});
