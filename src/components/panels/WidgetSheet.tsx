import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Segmented } from '@/components/ui/Segmented';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { draftOf, newDraft } from '@/lib/panels/draft';
import { WIDGET_TYPES, widgetSchema, type Widget } from '@/lib/panels/widget';
import { WidgetFields } from './WidgetFields';
import { WIDGET_ICONS } from './widgetIcons';

interface WidgetSheetProps {
  /** Without one, the sheet makes a new widget of a type that the user picks. */
  widget?: Widget;
  onSave(widget: Widget): void;
  onClose(): void;
}

export function WidgetSheet({ widget, onSave, onClose }: WidgetSheetProps) {
  const t = useT();
  const [draft] = useState(() => (widget ? draftOf(widget) : newDraft('button')));
  const form = useSchemaForm(widgetSchema, draft);
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <FormSheet
      title={t(widget ? 'panels.editWidget' : 'panels.addWidget')}
      form={form}
      onSave={onSave}
      onClose={onClose}
    >
      {!widget && (
        <Segmented
          label={t('panels.form.type')}
          options={WIDGET_TYPES.map((value) => ({
            value,
            label: t(`panels.types.${value}`),
            icon: WIDGET_ICONS[value],
          }))}
          value={type}
          onChange={(chosen) => form.reset(newDraft(chosen), { keepDirtyValues: true, keepDirty: true })}
        />
      )}
      <FormText control={form.control} name="label" label={t('panels.form.label')} />
      <WidgetFields key={type} form={form} type={type} />
    </FormSheet>
  );
}
