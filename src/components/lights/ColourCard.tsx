import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { ToggleTrack } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useHaptics } from '@/hooks/useHaptics';
import { useMeasuredSize } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import type { Light } from '@/lib/lights/light';
import { clamp } from '@/lib/numbers';
import type { LightControls } from '@/store/lights';
import { ColourReadout, type ColourReadoutHandle } from './ColourReadout';
import { ColourSheet } from './ColourSheet';
import { ColourWheel } from './ColourWheel';
import { Favourites } from './Favourites';

/** The wheel takes every touch, so it leaves room around it to scroll by. */
const WHEEL = { min: 220, max: 340, shareOfHeight: 0.3 };

interface ColourCardProps extends Pick<Light, 'colour' | 'isOn'> {
  controls: LightControls;
  disabled: boolean;
}

export function ColourCard({ colour, isOn, controls, disabled }: ColourCardProps) {
  const t = useT();
  const haptic = useHaptics();
  const { width, onLayout } = useMeasuredSize();
  const wheelSize = clamp(useWindowDimensions().height * WHEEL.shareOfHeight, WHEEL.min, WHEEL.max);
  const readout = useRef<ColourReadoutHandle>(null);
  const [isTyping, setTyping] = useState(false);

  function slide(passing: string) {
    controls.slideColour(passing);
    readout.current?.show(passing);
  }

  function settle(chosen: string) {
    controls.settleColour(chosen);
    readout.current?.show();
  }

  function togglePower() {
    controls.setPower(!isOn);
    haptic('press');
  }

  return (
    <Card>
      <Row gap="md">
        <Touchable
          aria-label={t('lights.entry.open', { colour })}
          disabled={disabled}
          onPress={() => setTyping(true)}
          style={{ flex: 1 }}
        >
          <ColourReadout ref={readout} colour={colour} />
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
          colour={colour}
          disabled={disabled}
          onGrab={controls.wake}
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
