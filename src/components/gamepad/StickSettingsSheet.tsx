import { useStore } from 'zustand';
import { Slider } from '@/components/controls/Slider';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/Toggle';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { MAX_DEAD_ZONE, type StickFeel } from '@/lib/controls/stick';
import { STICKS, type StickName } from '@/store/gamepad';
import { space } from '@/theme/theme';

const PERCENT = 100;
const DEAD_ZONE_RANGE = { min: 0, max: MAX_DEAD_ZONE * PERCENT };

export function StickSettingsSheet({ onClose }: { onClose(): void }) {
  const t = useT();
  return (
    <Sheet title={t('gamepad.feel')} onClose={onClose}>
      {STICKS.map((name) => (
        <StickSettings key={name} name={name} />
      ))}
    </Sheet>
  );
}

function StickSettings({ name }: { name: StickName }) {
  const t = useT();
  const { gamepad } = useApp();
  const feel = useStore(gamepad, (state) => state[name]);
  const title = t(`commands.parts.${name}`);
  const change = (changes: Partial<StickFeel>) =>
    gamepad.setState((state) => ({ [name]: { ...state[name], ...changes } }));
  return (
    <Section title={title}>
      <Card role="group" aria-label={title} style={{ gap: space.xs }}>
        <Slider
          label={t('gamepad.deadZone')}
          hint={t('gamepad.deadZoneHint')}
          unit="%"
          range={DEAD_ZONE_RANGE}
          value={Math.round(feel.deadZone * PERCENT)}
          onSettle={(percent) => change({ deadZone: percent / PERCENT })}
        />
        {(['invertX', 'invertY'] as const).map((axis) => (
          <ToggleRow
            key={axis}
            label={t(`gamepad.${axis}`)}
            value={feel[axis]}
            onChange={(isOn) => change({ [axis]: isOn })}
          />
        ))}
      </Card>
    </Section>
  );
}
