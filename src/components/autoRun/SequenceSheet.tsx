import { useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { CommandField } from '@/components/controls/CommandField';
import { FormText, FormToggle } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { LOOP, MAX_REPEAT, sequenceSchema, type Sequence } from '@/lib/run/sequence';
import { integerSchema } from '@/lib/text/fields';

const schema = v.object({
  ...v.pick(sequenceSchema, ['name', 'autoStop', 'stopCommand']).entries,
  loop: v.boolean(),
  times: integerSchema({ min: 1, max: MAX_REPEAT }),
});

interface SequenceSheetProps {
  title: string;
  sequence: Sequence;
  onSaved?(): void;
  onClose(): void;
}

/** All of a sequence but its steps. */
export function SequenceSheet({ title, sequence, onSaved, onClose }: SequenceSheetProps) {
  const { name, autoStop, stopCommand, repeat } = sequence;
  const t = useT();
  const { sequences } = useApp();
  const form = useSchemaForm(schema, {
    name,
    autoStop,
    stopCommand,
    loop: repeat === LOOP,
    times: repeat || 1,
  });
  const { control } = form;
  const isLoop = useWatch({ control, name: 'loop' });
  const { errors } = useFormState({ control });

  function save({ loop, times, ...fields }: v.InferOutput<typeof schema>) {
    sequences.put({ ...sequence, ...fields, repeat: loop ? LOOP : times });
    onSaved?.();
  }

  return (
    <FormSheet title={title} form={form} onSave={save} onClose={onClose}>
      <FormText control={control} name="name" label={t('autoRun.name')} autoFocus={!name} />
      <FormToggle control={control} name="loop" label={t('autoRun.loop')} hint={t('autoRun.loopHint')} />
      {(errors.times || !isLoop) && (
        <FormText
          control={control}
          name="times"
          kind="number"
          label={t('autoRun.repeat')}
          hint={t('autoRun.repeatHint')}
        />
      )}
      <FormToggle
        control={control}
        name="autoStop"
        label={t('autoRun.stop.auto')}
        hint={t('autoRun.stop.autoHint')}
      />
      <CommandField
        form={form}
        name="stopCommand"
        label={t('autoRun.stop.own')}
        hint={t('autoRun.stop.ownHint')}
      />
    </FormSheet>
  );
}
