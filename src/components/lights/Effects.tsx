import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHaptics } from '@/hooks/useHaptics';
import { useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { colourOf, tintOf } from '@/lib/lights/colour';
import { EFFECTS, type Effect, type Light } from '@/lib/lights/light';
import { radius, space } from '@/theme/theme';
import { EffectPreview } from './EffectPreview';

/** The previews move in steps: redrawing them on every frame of the display would make touches wait. */
const FRAME_MS = 150;

function usePreviewFrame() {
  const frame = useSharedValue(0);
  const isStill = useReducedMotion();
  useFocusEffect(
    useCallback(() => {
      if (isStill) return;
      let count = 0;
      const timer = setInterval(() => frame.set((count += 1)), FRAME_MS);
      return () => clearInterval(timer);
    }, [isStill, frame]),
  );
  return frame;
}

interface EffectsProps extends Pick<Light, 'colour' | 'effect'> {
  disabled: boolean;
  onPick(effect: Effect): void;
}

export function Effects({ colour, effect: chosen, disabled, onPick }: EffectsProps) {
  const t = useT();
  const styles = useStyles();
  const haptic = useHaptics();
  const frame = usePreviewFrame();
  // A dim colour would not show on the strip.
  const bright = colourOf(tintOf(colour));
  const pick = (effect: Effect) => {
    onPick(effect);
    haptic('tick');
  };

  return (
    <Section title={t('lights.effects')}>
      <Row role="radiogroup" aria-label={t('lights.effects')} gap="gap" align="stretch" wrap>
        {EFFECTS.map((effect) => (
          <Touchable
            key={effect}
            role="radio"
            aria-checked={effect === chosen}
            disabled={disabled}
            onPress={() => pick(effect)}
            style={[styles.tile, effect === chosen && styles.chosen]}
          >
            <EffectPreview effect={effect} colour={bright} frame={frame} />
            <Text variant="label" color={effect === chosen ? 'primaryText' : 'text'} centered>
              {t(`commands.parts.${effect}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.gap,
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.icon, backgroundColor: colors.primaryWash },
}));
