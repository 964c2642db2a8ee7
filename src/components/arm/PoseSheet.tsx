import * as v from 'valibot';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/Button';
import { FormText, FormToggle } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { icons } from '@/components/ui/icons';
import { Column } from '@/components/ui/Stack';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { poseNameSchema, type Pose } from '@/lib/arm/poses';
import { newId } from '@/lib/ids';
import { AnglesText } from './AnglesText';
import { useArmStopped } from './useArmStopped';

/** Saves the arm's angles under a name. With a `pose`, edits that one. */
export function PoseSheet({ pose, onClose }: { pose?: Pose; onClose(): void }) {
  useArmStopped();
  const t = useT();
  const { arm, notices } = useApp();
  const angles = useStore(arm.position, useShallow(arm.currentAngles));
  const others = arm.getState().poses.filter(({ id }) => id !== pose?.id);
  const schema = v.object({ name: poseNameSchema(others), update: v.boolean() });
  const form = useSchemaForm(schema, { name: pose?.name ?? '', update: false });

  function save({ name, update }: v.InferOutput<typeof schema>) {
    if (pose) arm.poses.update(pose.id, update ? { name, angles } : { name });
    else arm.poses.put({ id: newId(), name, angles, createdAt: new Date().toISOString() });
    notices.show({ tone: 'success', key: 'arm.saved', params: { name } });
  }
  const deleteButton = pose && (
    <Button
      icon={icons.delete}
      label={t('common.delete')}
      onPress={() => {
        arm.deletePose(pose);
        onClose();
      }}
    />
  );

  return (
    <FormSheet
      title={t(pose ? 'arm.editPose' : 'arm.savePose')}
      form={form}
      onSave={save}
      onClose={onClose}
      secondaryAction={deleteButton}
    >
      <FormText control={form.control} name="name" label={t('arm.name')} autoFocus={!pose} />
      <Column gap="none">
        {pose && <FormToggle control={form.control} name="update" label={t('arm.update')} />}
        <AnglesText angles={angles} />
      </Column>
    </FormSheet>
  );
}
