import { FormText, FormToggle } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { playbackSchema } from '@/lib/arm/poses';
import { useArmStopped } from './useArmStopped';

export function PlaybackSheet({ onClose }: { onClose(): void }) {
  useArmStopped();
  const t = useT();
  const { arm } = useApp();
  const form = useSchemaForm(playbackSchema, arm.getState().playback);
  const { control } = form;
  return (
    <FormSheet
      title={t('arm.playback.title')}
      form={form}
      onSave={(playback) => arm.setState({ playback })}
      onClose={onClose}
    >
      <FormText control={control} name="delayMs" kind="number" label={t('arm.playback.delay')} />
      <FormToggle control={control} name="loop" label={t('autoRun.loop')} hint={t('autoRun.loopHint')} />
      <FormToggle
        control={control}
        name="smooth"
        label={t('arm.playback.smooth')}
        hint={t('arm.playback.smoothHint')}
      />
      <FormText control={control} name="degreesPerSecond" kind="number" label={t('arm.playback.speed')} />
    </FormSheet>
  );
}
