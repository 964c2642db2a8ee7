import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ReadyControlScreen } from '@/components/controls/ReadyControlScreen';
import { Slider } from '@/components/controls/Slider';
import { Card } from '@/components/ui/Card';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { useT } from '@/hooks/useLocale';
import { BYTE_RANGE } from '@/lib/wire/bindings';
import { shownLight } from '@/store/lights';
import { ColourCard } from './ColourCard';
import { Effects } from './Effects';

export function LightsScreen() {
  return (
    <ReadyControlScreen control="lights">
      <LightPanel />
    </ReadyControlScreen>
  );
}

function LightPanel() {
  const t = useT();
  const { lights } = useApp();
  const disabled = !useIsConnected();
  const bindings = useBindings('lights');
  const controls = useMemo(() => lights.controlsFor(bindings), [lights, bindings]);
  const { colour, effect, isOn, brightness } = useStore(lights, useShallow(shownLight));

  return (
    <TwoPanes first={<ColourCard colour={colour} isOn={isOn} controls={controls} disabled={disabled} />}>
      <Card>
        <Slider
          label={t('commands.parts.brightness')}
          range={BYTE_RANGE}
          value={isOn ? brightness : 0}
          disabled={disabled}
          onChange={controls.slideBrightness}
          onSettle={controls.settleBrightness}
        />
      </Card>
      <Effects colour={colour} effect={effect} disabled={disabled} onPick={controls.setEffect} />
    </TwoPanes>
  );
}
