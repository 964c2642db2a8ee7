import { FormRange, FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { jointSchema, type JointId } from '@/lib/arm/joints';
import { useArmStopped } from './useArmStopped';

export function JointSheet({ id, onClose }: { id: JointId; onClose(): void }) {
  useArmStopped();
  const t = useT();
  const { arm } = useApp();
  const joint = arm.getState().joints[id];
  const form = useSchemaForm(jointSchema, joint);
  const usualName = t(`arm.jointNames.${id}`);
  return (
    <FormSheet
      title={t('common.editNamed', { name: joint.name || usualName })}
      form={form}
      onSave={(edited) => arm.setJoint(id, edited)}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label={t('arm.name')} placeholder={usualName} />
      <FormRange control={form.control} name="limits" of="angles" />
      <Text variant="caption" color="secondaryText">
        {t('arm.limitsHint')}
      </Text>
    </FormSheet>
  );
}
