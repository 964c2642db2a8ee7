import { CommandField } from '@/components/controls/CommandField';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { switchFormSchema, type SwitchForm, type SwitchItem } from '@/lib/switches/switch';

const BLANK: SwitchForm = { label: '', onCmd: '', offCmd: '', readingKey: '' };

/** Edits a switch or, without one, adds one. */
export function SwitchSheet({ item, onClose }: { item?: SwitchItem; onClose(): void }) {
  const t = useT();
  const { switches } = useApp();
  const form = useSchemaForm(switchFormSchema, item ?? BLANK);
  return (
    <FormSheet
      title={t(item ? 'switches.edit' : 'switches.add')}
      form={form}
      onSave={(values) => switches.save(values, item?.id)}
      onClose={onClose}
    >
      <FormText control={form.control} name="label" label={t('switches.form.label')} />
      <CommandField form={form} name="onCmd" label={t('switches.form.onCommand')} />
      <CommandField form={form} name="offCmd" label={t('switches.form.offCommand')} />
      <FormText
        control={form.control}
        name="readingKey"
        kind="command"
        label={t('switches.form.readingKey')}
        hint={t('switches.form.readingKeyHint')}
      />
    </FormSheet>
  );
}
