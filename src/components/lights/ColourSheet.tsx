import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Stack';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { themedStyles } from '@/hooks/useTheme';
import { channelsOf, channelsSchema, hexSchema, toHex } from '@/lib/lights/colour';
import { radius } from '@/theme/theme';

const schema = v.object({ hex: hexSchema, ...channelsSchema.entries });
const CHANNELS = [
  ['r', 'red'],
  ['g', 'green'],
  ['b', 'blue'],
] as const;

interface ColourSheetProps {
  colour: string;
  /** Resolves to whether the board has the colour. If not, the sheet stays open. */
  onSave(colour: string): Promise<boolean>;
  onClose(): void;
}

/** A colour typed as hex or as channels. Each follows the other, and only the finished colour is sent. */
export function ColourSheet({ colour, onSave, onClose }: ColourSheetProps) {
  const t = useT();
  const styles = useStyles();
  const form = useSchemaForm(schema, { hex: colour, ...channelsOf(colour) });
  const preview = v.safeParse(hexSchema, useWatch({ control: form.control, name: 'hex' }));

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name, type }) {
          if (type !== 'change') return;
          const options = { shouldValidate: true };
          const hex = v.safeParse(hexSchema, values.hex);
          const channels = v.safeParse(channelsSchema, values);
          if (name !== 'hex' && channels.success) form.setValue('hex', toHex(channels.output), options);
          if (name === 'hex' && hex.success)
            for (const [channel] of CHANNELS)
              form.setValue(channel, channelsOf(hex.output)[channel], options);
        },
      }),
    [form],
  );

  return (
    <FormSheet
      title={t('lights.entry.title')}
      form={form}
      onSave={({ hex }) => onSave(hex)}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="hex"
        kind="command"
        label={t('lights.entry.hex')}
        selectTextOnFocus
        accessory={<View style={[styles.preview, preview.success && { backgroundColor: preview.output }]} />}
      />
      <Row align="flex-start" wrap>
        {CHANNELS.map(([channel, name]) => (
          <FormText
            key={channel}
            control={form.control}
            name={channel}
            kind="number"
            label={t(`lights.colours.${name}`)}
            selectTextOnFocus
            style={styles.channel}
          />
        ))}
      </Row>
    </FormSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    width: '32%',
    alignSelf: 'stretch',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  channel: { flex: 1, minWidth: 80 },
}));
