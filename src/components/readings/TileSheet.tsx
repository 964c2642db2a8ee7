import { useState } from 'react';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Stack';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { SensorTile } from '@/lib/readings/tile';
import { tileFormSchema } from '@/lib/readings/tileForm';
import { tileView } from './tileView';

/** Edits a tile, or adds one that has no key yet. */
export function TileSheet({ tile, onClose }: { tile: SensorTile; onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const { readings } = useApp();
  const [shown] = useState(() => tileView(tile, readings.getState().latest.get(tile.key), locale));
  const isTaken = (key: string) =>
    readings.getState().tiles.some((other) => other.key === key && other.id !== tile.id);
  const form = useSchemaForm(tileFormSchema(isTaken), {
    key: tile.key,
    label: tile.label,
    unit: shown.unit,
    decimals: String(tile.decimals ?? ''),
  });
  const { control } = form;

  return (
    <FormSheet
      title={t(tile.key ? 'readings.editTile' : 'readings.addTile')}
      form={form}
      // A unit that was left alone goes on following the board.
      onSave={({ unit, ...fields }) =>
        readings.put({ ...tile, ...fields, unit: unit === shown.unit ? tile.unit : unit })
      }
      onClose={onClose}
    >
      <FormText
        control={control}
        name="key"
        kind="command"
        keyboardType="default"
        label={t('readings.form.key')}
        hint={t('readings.form.keyHint')}
      />
      <FormText control={control} name="label" label={t('readings.form.label')} placeholder={shown.label} />
      <Row align="flex-start">
        <FormText
          control={control}
          name="unit"
          kind="command"
          keyboardType="default"
          label={t('readings.form.unit')}
          style={{ flex: 1 }}
        />
        <FormText
          control={control}
          name="decimals"
          kind="number"
          label={t('readings.form.decimals')}
          hint={t('readings.form.decimalsHint')}
          style={{ flex: 1 }}
        />
      </Row>
    </FormSheet>
  );
}
