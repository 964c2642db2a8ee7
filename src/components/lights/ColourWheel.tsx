import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sliderAccess } from '@/components/controls/access/access';
import { Direction } from '@/components/ui/Direction';
import { useHaptics } from '@/hooks/useHaptics';
import { useHold } from '@/hooks/useHold';
import { useT } from '@/hooks/useLocale';
import { useStableCallback } from '@/hooks/useStableCallback';
import { colourOf, tintOf } from '@/lib/lights/colour';
import { isPure, pointOf, tintAt, type Point, type Tint } from '@/lib/lights/wheel';
import { clamp } from '@/lib/numbers';
import { DISABLED_OPACITY, PALETTES, radius } from '@/theme/theme';
import { DISC_SHARE, WheelFace } from './WheelFace';

const THUMB = 30;
const HELD_SCALE = 1.3;
const HUES = { min: 0, max: 359 };

interface ColourWheelProps {
  size: number;
  /** Where it stands when no finger is on it. */
  colour: string;
  disabled: boolean;
  /** A touch has begun, and given its first colour to `onSlide`. */
  onGrab(): void;
  onSlide(colour: string): void;
  onSettle(colour: string): void;
}

export function ColourWheel({ size, colour, disabled, onGrab, onSlide, onSettle }: ColourWheelProps) {
  const t = useT();
  const haptic = useHaptics();
  const tint = useMemo(() => tintOf(colour), [colour]);
  const thumb = useSharedValue(tint);
  const isDown = useSharedValue(false);
  const latest = useRef(colour);
  const centre = size / 2;
  const reach = centre * DISC_SHARE;

  const { begin, lift, isHeld } = useHold({
    disabled,
    onEnd(how) {
      if (how === 'forced') isDown.set(false);
      onSettle(latest.current);
    },
  });
  const slide = useStableCallback((next: Tint) => {
    if (!isHeld()) return;
    latest.current = colourOf(next);
    onSlide(latest.current);
    if (isPure(next)) haptic('tick');
  });
  const grab = useStableCallback((first: Tint) => {
    begin();
    slide(first);
    if (isHeld()) onGrab();
  });
  const turnBy = useStableCallback((degrees: number) => {
    // White has no hue to turn.
    grab({ hue: clamp(tint.hue + degrees, HUES.min, HUES.max), saturation: tint.saturation || 100 });
    lift();
  });

  useEffect(() => {
    if (!isHeld()) thumb.set(tint);
  }, [tint, thumb, isHeld]);

  const gesture = useMemo(() => {
    const tintUnder = ({ x, y }: Point) => {
      'worklet';
      return tintAt({ x: (x - centre) / reach, y: (y - centre) / reach });
    };
    const up = () => {
      'worklet';
      scheduleOnRN(lift);
      isDown.set(false);
    };
    // A lift is heard twice over, since iOS is late to finalize a pan that never moved.
    return Gesture.Pan()
      .enabled(!disabled)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((touch) => {
        // On a phone the corners around the circle take touches too.
        if (Math.hypot(touch.x - centre, touch.y - centre) > centre) return;
        scheduleOnRN(grab, tintUnder(touch));
        thumb.set(tintUnder(touch));
        isDown.set(true);
      })
      .onUpdate((touch) => {
        const next = tintUnder(touch);
        const { hue, saturation } = thumb.get();
        if (!isDown.get() || (next.hue === hue && next.saturation === saturation)) return;
        scheduleOnRN(slide, next);
        thumb.set(next);
      })
      .onTouchesUp(up)
      .onFinalize(up);
  }, [centre, reach, disabled, grab, slide, lift, thumb, isDown]);

  const follow = useAnimatedStyle(() => {
    const { x, y } = pointOf(thumb.get());
    const scale = isDown.get() ? HELD_SCALE : 1;
    return { transform: [{ translateX: x * reach }, { translateY: y * reach }, { scale }] };
  });
  const fill = useAnimatedStyle(() => ({
    backgroundColor: `hsl(${thumb.get().hue}, 100%, ${100 - thumb.get().saturation / 2}%)`,
  }));

  return (
    <Direction direction="ltr" style={styles.centred}>
      <GestureDetector gesture={gesture}>
        <View
          {...sliderAccess({ range: HUES, stepBy: turnBy })}
          aria-label={t('lights.wheel')}
          aria-disabled={disabled}
          aria-valuemin={HUES.min}
          aria-valuemax={HUES.max}
          aria-valuenow={tint.hue}
          aria-valuetext={t('lights.wheelValue', { ...tint })}
          needsOffscreenAlphaCompositing={disabled}
          style={[styles.centred, styles.wheel, { width: size, height: size }, disabled && styles.disabled]}
        >
          <View style={styles.face}>
            <WheelFace size={size} />
          </View>
          <Animated.View style={[styles.thumb, follow]}>
            <Animated.View style={[styles.lens, fill]} />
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
