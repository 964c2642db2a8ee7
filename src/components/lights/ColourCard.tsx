import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ToggleTrack } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useHaptics } from '@/hooks/useHaptics';
import { useMeasuredSize } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { useStableCallback } from '@/hooks/useStableCallback';
import { themedStyles } from '@/hooks/useTheme';
import { channelsOf, colourOf, tintOf } from '@/lib/lights/colour';
import type { Light } from '@/lib/lights/light';
import { isPure, type Tint } from '@/lib/lights/wheel';
import { clamp } from '@/lib/numbers';
import type { LightControls } from '@/store/lights';
import { radius, size } from '@/theme/theme';
import { ColourSheet } from './ColourSheet';
import { ColourWheel } from './ColourWheel';
import { Favourites } from './Favourites';

/** The wheel takes every touch, so it leaves room around it to scroll by. */
const WHEEL = { min: 220, max: 340, shareOfHeight: 0.33 };

interface ColourCardProps extends Pick<Light, 'colour' | 'isOn'> {
  controls: LightControls;
  disabled: boolean;
}

export function ColourCard({ colour, isOn, controls, disabled }: ColourCardProps) {
  const t = useT();
  const styles = useStyles();
  const haptic = useHaptics();
  const { width, onLayout } = useMeasuredSize();
  const wheelSize = clamp(useWindowDimensions().height * WHEEL.shareOfHeight, WHEEL.min, WHEEL.max);
  const [held, setHeld] = useState<Tint>();
  const hasWoken = useRef(false);
  const [isTyping, setTyping] = useState(false);
  const shown = held ? colourOf(held) : colour;

  const slide = useStableCallback((tint: Tint) => {
    controls.slideColour(colourOf(tint));
    if (!hasWoken.current) controls.wake();
    hasWoken.current = true;
    setHeld(tint);
    if (isPure(tint)) haptic('tick');
  });
  const settle = useStableCallback((tint: Tint) => {
    controls.settleColour(colourOf(tint));
    hasWoken.current = false;
    setHeld(undefined);
  });
  const togglePower = () => {
    controls.setPower(!isOn);
    haptic('press');
  };

  return (
    <Card>
      <Row gap="md" justify="space-between">
        <Touchable
          aria-label={t('lights.entry.open', { colour: shown })}
          disabled={disabled}
          onPress={() => setTyping(true)}
          style={styles.shrink}
        >
          <Row gap="gap">
            <View testID="swatch" style={[styles.swatch, { backgroundColor: shown }]} />
            <Column gap="none" style={styles.shrink}>
              <Row gap="xs">
                <Text variant="mono" style={styles.hex}>
                  {shown}
                </Text>
                <Icon glyph={icons.edit} size={16} />
              </Row>
              <Text variant="monoSmall" color="secondaryText" numberOfLines={1}>
                {t('lights.channels', channelsOf(shown))}
              </Text>
            </Column>
          </Row>
        </Touchable>
        <Touchable
          role="switch"
          aria-label={t('lights.power')}
          aria-checked={isOn}
          disabled={disabled}
          onPress={togglePower}
        >
          <Row gap="xs">
            <Icon glyph={icons.power} color={isOn ? 'icon' : 'secondaryText'} />
            <ToggleTrack value={isOn} />
          </Row>
        </Touchable>
      </Row>
      <View onLayout={onLayout}>
        <ColourWheel
          size={Math.round(Math.min(wheelSize, width || wheelSize))}
          tint={held ?? tintOf(colour)}
          disabled={disabled}
          onSlide={slide}
          onSettle={settle}
        />
      </View>
      <Favourites colour={colour} disabled={disabled} onPick={controls.setColour} />
      {isTyping && (
        <ColourSheet colour={colour} onSave={controls.setColour} onClose={() => setTyping(false)} />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  shrink: { flexShrink: 1 },
  hex: { fontSize: 18, lineHeight: 24, writingDirection: 'ltr' },
  swatch: {
    width: size.target,
    height: size.target,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
