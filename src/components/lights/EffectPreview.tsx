import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { steps, type CSSAnimationProperties } from 'react-native-reanimated';
import { Direction } from '@/components/ui/Direction';
import { colourOf } from '@/lib/lights/colour';
import type { Effect } from '@/lib/lights/light';
import { PALETTES, radius, space } from '@/theme/theme';

const LED_COUNT = 7;
const LED = 7;
const PITCH = 10;
const LENGTH = LED_COUNT * PITCH;
/** Two strips' worth, so that a pattern can slide along by a whole strip and start again unseen. */
const PLACES = Array.from({ length: 2 * LED_COUNT }, (_, index) => index % LED_COUNT);

type Motion = CSSAnimationProperties<ViewStyle>;

const march = (animationDuration: number): Motion => ({
  animationName: { from: { transform: [{ translateX: -LENGTH }] }, to: { transform: [{ translateX: 0 }] } },
  animationTimingFunction: steps(LED_COUNT),
  animationDuration,
});

// Declared, and not driven by JavaScript, so that no frame of theirs delays a command.
const MOTIONS: Partial<Record<Effect, Motion>> = {
  blink: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
    animationTimingFunction: steps(2, 'jump-none'),
    animationDuration: 1200,
  },
  fade: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.05 } },
    animationTimingFunction: 'ease-in-out',
    animationDirection: 'alternate',
    animationDuration: 1400,
  },
  rainbow: march(1400),
  chase: march(900),
};

function ledStyle(effect: Effect, colour: string, place: number) {
  if (effect === 'rainbow')
    return { backgroundColor: colourOf({ hue: (360 * place) / LED_COUNT, saturation: 85 }) };
  const chaseTail = [0.2, 0.5, 1];
  return { backgroundColor: colour, opacity: effect === 'chase' ? (chaseTail[place] ?? 0) : 1 };
}

interface EffectPreviewProps {
  effect: Effect;
  colour: string;
  isMoving: boolean;
}

/** A short LED strip that plays an effect. It is dark in both themes, so that white shows. */
export const EffectPreview = memo(function EffectPreview({ effect, colour, isMoving }: EffectPreviewProps) {
  const motion = isMoving && MOTIONS[effect];
  return (
    <Direction aria-hidden direction="ltr" style={styles.strip}>
      <View style={styles.window}>
        {PLACES.slice(LED_COUNT).map((place) => (
          <View key={place} style={styles.led} />
        ))}
        <Animated.View style={[styles.lit, motion && { ...motion, animationIterationCount: 'infinite' }]}>
          {PLACES.map((place, index) => (
            <View key={index} style={[styles.led, ledStyle(effect, colour, place)]} />
          ))}
        </Animated.View>
      </View>
    </Direction>
  );
});

const styles = StyleSheet.create({
  strip: { padding: space.xs, borderRadius: radius.round, backgroundColor: PALETTES.dark.page },
  window: { width: LENGTH, flexDirection: 'row', overflow: 'hidden' },
  lit: { position: 'absolute', width: 2 * LENGTH, flexDirection: 'row' },
  led: {
    width: LED,
    height: LED,
    margin: (PITCH - LED) / 2,
    borderRadius: radius.round,
    backgroundColor: PALETTES.dark.border,
  },
});
