import { useState } from 'react';
import { useStore } from 'zustand';
import { ReadyControlScreen } from '@/components/controls/ReadyControlScreen';
import { StopButton } from '@/components/controls/StopButton';
import { Button } from '@/components/ui/Button';
import { icons } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { useT } from '@/hooks/useLocale';
import { newServo, SERVO_IDS, type ServoId } from '@/lib/controls/servo';
import { MotorCard } from './MotorCard';
import { ServoCard } from './ServoCard';
import { ServoSheet } from './ServoSheet';

export function MotorScreen() {
  const { motor } = useApp();
  const isConnected = useIsConnected();
  const bindings = useBindings('motor');
  const stop = () => motor.stop(bindings);
  const stopIfTurning = () => {
    if (motor.getState().speed !== undefined) stop();
  };
  return (
    <ReadyControlScreen
      control="motor"
      onOpenCommands={stopIfTurning}
      footer={<StopButton disabled={!isConnected} onPress={stop} />}
    >
      <MotorCard />
      <Servos />
    </ReadyControlScreen>
  );
}

function Servos() {
  const t = useT();
  const { motor } = useApp();
  const servos = useStore(motor, (state) => state.servos);
  const [editedId, setEditedId] = useState<ServoId>();
  const edited = servos.find(({ id }) => id === editedId);
  const freeId = SERVO_IDS.find((id) => !servos.some((servo) => servo.id === id));
  return (
    <Section title={t('motor.servos')}>
      <Row gap="gap" align="stretch" wrap>
        {servos.map((servo) => (
          <ServoCard key={servo.id} servo={servo} onEdit={setEditedId} />
        ))}
      </Row>
      {freeId && (
        <Button
          icon={icons.add}
          label={t('motor.addServo')}
          onPress={() => motor.servos.put(newServo(freeId))}
        />
      )}
      {edited && (
        <ServoSheet servo={edited} canDelete={servos.length > 1} onClose={() => setEditedId(undefined)} />
      )}
    </Section>
  );
}
