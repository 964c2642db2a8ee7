import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '@/components/ui/Button';
import { FormRange, FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { ToggleRow } from '@/components/ui/Toggle';
import { useBindings } from '@/hooks/useBindings';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { bindingSchema, USUAL_REPEAT_MS } from '@/lib/wire/bindingForm';
import { defaultBinding, type Binding, type BoundControl, type PartOf } from '@/lib/wire/bindings';
import { placeholdersIn } from '@/lib/wire/template';
import { partName } from './partName';
import { TrialRow } from './TrialRow';

interface BindingSheetProps {
  control: BoundControl;
  part: PartOf<BoundControl>;
  onSave(binding: Binding): void;
  onClose(): void;
}

export function BindingSheet({ control, part, onSave, onClose }: BindingSheetProps) {
  const t = useT();
  const standard = defaultBinding(control, part);
  const { isCustom, line, exactLine, ...present } = useBindings(control)[part];
  const schema = useMemo(() => bindingSchema(standard), [standard]);
  const form = useSchemaForm(schema, present);
  const typed = useWatch({ control: form.control });
  const parsed = v.safeParse(schema, typed);
  const repeats = typed.repeatMs !== 0;
  const placeholders = placeholdersIn(standard.command)
    .map((name) => `{${name}}`)
    .join(' ');

  const setRepeats = (isOn: boolean) =>
    form.setValue('repeatMs', isOn ? present.repeatMs || USUAL_REPEAT_MS : 0, {
      shouldDirty: true,
      shouldValidate: true,
    });
  const reset = (
    <Button label={t('commands.reset')} onPress={() => form.reset(standard, { keepDefaultValues: true })} />
  );

  return (
    <FormSheet
      title={partName(t, control, part)}
      form={form}
      onSave={onSave}
      onClose={onClose}
      secondaryAction={reset}
    >
      <FormText
        control={form.control}
        name="command"
        kind="command"
        label={t('commands.command')}
        hint={standard.range && t('commands.placeholders', { placeholders })}
      />
      {standard.range && <FormRange control={form.control} name="range" />}
      {standard.release !== undefined && (
        <FormText
          control={form.control}
          name="release"
          kind="command"
          label={t('commands.release')}
          hint={t('commands.releaseHint')}
        />
      )}
      {standard.repeatMs !== undefined && (
        <>
          <ToggleRow label={t('commands.repeat')} value={repeats} onChange={setRepeats} />
          {repeats && (
            <FormText control={form.control} name="repeatMs" kind="number" label={t('commands.interval')} />
          )}
        </>
      )}
      <TrialRow
        control={control}
        part={part}
        binding={parsed.success ? parsed.output : undefined}
        onInvalid={() => void form.handleSubmit(() => undefined)()}
      />
    </FormSheet>
  );
}
