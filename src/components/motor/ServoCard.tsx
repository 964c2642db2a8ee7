import { memo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { partName } from '@/components/controls/commands/partName';
import { Slider } from '@/components/controls/Slider';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocale } from '@/hooks/useLocale';
import { centreOf, type Servo, type ServoId } from '@/lib/controls/servo';
import { ANGLE_RANGE } from '@/lib/wire/bindings';
import { space } from '@/theme/theme';
import { Dial } from './Dial';

const TWO_ABREAST_WHEN_WIDE = { flexBasis: 300, flexGrow: 1, flexShrink: 1 };

export const ServoCard = memo(function ServoCard({
  servo,
  onEdit,
}: {
  servo: Servo;
  onEdit(id: ServoId): void;
}) {
  const { id, limits, angle } = servo;
  const { t, formatNumber } = useLocale();
  const { link, motor } = useApp();
  const haptic = useHaptics();
  const disabled = !useIsConnected();
  const binding = useBindings('motor')[id];
  const isSent = useStore(motor, ({ sentAngles }) => sentAngles[id] === angle);
  const position = useSharedValue(angle);
  const name = servo.name || partName(t, 'motor', id);
  const send = (v: number) => link.value(`motor.${id}`, binding.line({ v }));
  const degrees = (value: number) => `${formatNumber(value)}°`;

  function centre() {
    send(centreOf(servo));
    motor.settleServo(id, centreOf(servo));
    haptic('press');
  }

  return (
    <Card testID={id} style={TWO_ABREAST_WHEN_WIDE}>
      <Slider
        label={name}
        hint={isSent ? undefined : t('controls.notSent')}
        accessory={
          <IconButton icon={icons.edit} label={t('common.editNamed', { name })} onPress={() => onEdit(id)} />
        }
        unit="°"
        range={limits}
        value={angle}
        position={position}
        disabled={disabled}
        onChange={send}
        onSettle={(next) => motor.settleServo(id, next)}
      >
        <Row justify="space-evenly" wrap style={{ marginTop: space.sm }}>
          <Dial position={position} scale={ANGLE_RANGE} limits={limits} dimmed={disabled} />
          <Column gap="xs">
            <Text variant="caption" color="secondaryText" centered>
              {t('commands.summary.range', { min: degrees(limits.min), max: degrees(limits.max) })}
            </Text>
            <Button
              label={t('motor.centre')}
              aria-label={t('motor.centreNamed', { name })}
              disabled={disabled}
              onPress={centre}
            />
          </Column>
        </Row>
      </Slider>
    </Card>
  );
});
