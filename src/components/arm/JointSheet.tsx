import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Stack';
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
      <Row gap="gap" align="flex-start">
        {(['min', 'max'] as const).map((end) => (
          <FormText
            key={end}
            control={form.control}
            name={`limits.${end}`}
            kind="number"
            label={t(`arm.${end}`)}
            style={{ flex: 1 }}
          />
        ))}
      </Row>
      <Text variant="caption" color="secondaryText">
        {t('arm.limitsHint')}
      </Text>
    </FormSheet>
  );
}
