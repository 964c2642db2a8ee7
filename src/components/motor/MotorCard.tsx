import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { partName } from '@/components/controls/commands/partName';
import { Slider } from '@/components/controls/Slider';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { glyph } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Row } from '@/components/ui/Stack';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { useHaptics } from '@/hooks/useHaptics';
import { useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import type { MotorDirection } from '@/lib/controls/motorDrive';
import { speedRange, standstill } from '@/lib/controls/speed';
import { Dial } from './Dial';

const DIRECTIONS = [
  { value: 'forward', icon: glyph('arrow.clockwise', 'rotate_right') },
  { value: 'reverse', icon: glyph('arrow.counterclockwise', 'rotate_left') },
] as const;

export function MotorCard() {
  const t = useT();
  const { motor } = useApp();
  const haptic = useHaptics();
  const { isShort } = useWindowShape();
  const disabled = !useIsConnected();
  const bindings = useBindings('motor');
  const speed = useStore(motor, (state) => state.speed);
  const direction = useStore(motor, (state) => state.direction);
  const range = speedRange(bindings.speed);
  const shownSpeed = speed ?? standstill(bindings.speed);
  const position = useSharedValue(shownSpeed);
  const state = speed === undefined ? 'stopped' : (direction ?? 'turning');

  function turn(next: MotorDirection) {
    motor.setDirection(next, bindings);
    haptic('press');
  }

  return (
    <Section
      title={t('motor.motor')}
      action={<Badge tone={state === 'stopped' ? 'info' : 'success'} label={t(`motor.state.${state}`)} />}
    >
      <Card>
        <Slider
          label={t('commands.parts.speed')}
          range={range}
          value={shownSpeed}
          position={position}
          disabled={disabled}
          onChange={(next) => motor.setSpeed(next, bindings)}
          onSettle={motor.settleSpeed}
        >
          {!isShort && (
            <Row justify="center">
              <Dial position={position} scale={range} dimmed={disabled} />
            </Row>
          )}
        </Slider>
        <Segmented
          label={t('motor.direction')}
          options={DIRECTIONS.map((option) => ({ ...option, label: partName(t, 'motor', option.value) }))}
          value={direction}
          disabled={disabled}
          onChange={turn}
        />
      </Card>
    </Section>
  );
}
