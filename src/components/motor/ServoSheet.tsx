import { partName } from '@/components/controls/commands/partName';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { icons } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { servoFormSchema, type Servo } from '@/lib/controls/servo';

interface ServoSheetProps {
  servo: Servo;
  canDelete: boolean;
  onClose(): void;
}

export function ServoSheet({ servo, canDelete, onClose }: ServoSheetProps) {
  const t = useT();
  const { motor, notices } = useApp();
  const form = useSchemaForm(servoFormSchema, { name: servo.name, limits: servo.limits });
  const numberedName = partName(t, servo.id);

  function remove() {
    const undo = motor.servos.remove(servo.id);
    notices.showDeleted(servo.name || numberedName, undo);
    onClose();
  }

  return (
    <FormSheet
      title={t('motor.editServo')}
      form={form}
      onSave={(changes) => motor.servos.update(servo.id, changes)}
      onClose={onClose}
      secondaryAction={
        canDelete ? <Button icon={icons.delete} label={t('common.delete')} onPress={remove} /> : undefined
      }
    >
      <FormText control={form.control} name="name" label={t('motor.name')} placeholder={numberedName} />
      <Row align="flex-start" gap="gap">
        {(['min', 'max'] as const).map((end) => (
          <FormText
            key={end}
            control={form.control}
            name={`limits.${end}`}
            kind="number"
            label={t(`motor.${end}Angle`)}
            style={{ flex: 1 }}
          />
        ))}
      </Row>
    </FormSheet>
  );
}
