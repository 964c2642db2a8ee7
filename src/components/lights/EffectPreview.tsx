import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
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

const BLINK_FRAMES = 4;
const FADE_FRAMES = 11;
const CHASE_TAIL = [0.2, 0.5, 1];

function lookAt(effect: Effect, frame: number) {
  'worklet';
  if (effect === 'static') return {};
  if (effect === 'blink') return { opacity: frame % (2 * BLINK_FRAMES) < BLINK_FRAMES ? 1 : 0 };
  if (effect === 'fade') return { opacity: Math.abs((frame % (2 * FADE_FRAMES)) / FADE_FRAMES - 1) };
  return { transform: [{ translateX: (frame % LED_COUNT) * PITCH - LENGTH }] };
}

function ledStyle(effect: Effect, colour: string, place: number) {
  if (effect === 'rainbow')
    return { backgroundColor: colourOf({ hue: (360 * place) / LED_COUNT, saturation: 85 }) };
  return { backgroundColor: colour, opacity: effect === 'chase' ? (CHASE_TAIL[place] ?? 0) : 1 };
}

interface EffectPreviewProps {
  effect: Effect;
  colour: string;
  frame: SharedValue<number>;
}

/** A short LED strip that plays an effect. It is dark in both themes, so that white shows. */
export const EffectPreview = memo(function EffectPreview({ effect, colour, frame }: EffectPreviewProps) {
  const look = useAnimatedStyle(() => lookAt(effect, frame.get()));
  return (
    <Direction aria-hidden direction="ltr" style={styles.strip}>
      <View style={styles.window}>
        {PLACES.slice(LED_COUNT).map((place) => (
          <View key={place} style={styles.led} />
        ))}
        <Animated.View style={[styles.lit, look]}>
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
