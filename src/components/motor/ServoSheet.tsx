import { partName } from '@/components/controls/commands/partName';
import { Button } from '@/components/ui/Button';
import { FormRange, FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { icons } from '@/components/ui/icons';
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
  const numberedName = partName(t, 'motor', servo.id);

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
      <FormRange control={form.control} name="limits" of="angles" />
    </FormSheet>
  );
}
