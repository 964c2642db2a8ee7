import { useWatch, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { CommandField } from '@/components/controls/CommandField';
import { FormRange, FormText } from '@/components/ui/FormFields';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useLocale';
import type { WidgetDraft } from '@/lib/panels/draft';
import { joystickLine } from '@/lib/panels/joystickLine';
import { widgetSchema, type Widget, type WidgetType } from '@/lib/panels/widget';

type WidgetForm = UseFormReturn<WidgetDraft, unknown, Widget>;

/** The fields that differ from one type of widget to the next. */
export function WidgetFields({ form, type }: { form: WidgetForm; type: WidgetType }) {
  const t = useT();
  const { control } = form;
  switch (type) {
    case 'button':
      return (
        <>
          <CommandField form={form} name="cmd" label={t('panels.form.command')} />
          <CommandField
            form={form}
            name="releaseCmd"
            label={t('panels.form.release')}
            hint={t('panels.form.releaseHint')}
          />
        </>
      );
    case 'switch':
      return (
        <>
          <CommandField form={form} name="cmd" label={t('panels.form.on')} />
          <CommandField form={form} name="offCmd" label={t('panels.form.off')} />
        </>
      );
    case 'slider':
    case 'joystick':
      return (
        <>
          <FormText
            control={control}
            name="cmd"
            kind="command"
            label={t('panels.form.template')}
            hint={t(`panels.form.${type}Hint`)}
          />
          <FormRange control={control} name="range" />
          {type === 'joystick' && <RestLine form={form} />}
        </>
      );
    case 'label':
      return (
        <FormText
          control={control}
          name="sensorKey"
          kind="command"
          label={t('panels.form.sensorKey')}
          hint={t('panels.form.sensorKeyHint')}
        />
      );
  }
}

/** Shows what a joystick will send at rest, which on a range such as 0 to 255 is not 0. */
function RestLine({ form }: { form: WidgetForm }) {
  const t = useT();
  const draft = useWatch({ control: form.control });
  // The line is worth showing before a label has been typed.
  const parsed = v.safeParse(widgetSchema, { ...draft, label: draft.type });
  if (!parsed.success || parsed.output.type !== 'joystick') return null;
  return (
    <Text variant="caption" color="secondaryText">
      {t('panels.form.rest', { command: joystickLine(parsed.output) })}
    </Text>
  );
}
