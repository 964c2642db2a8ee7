import * as v from 'valibot';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { Device } from '@/lib/devices/device';
import { nameSchema } from '@/lib/text/fields';

const schema = v.object({ name: nameSchema });

interface DeviceNameSheetProps {
  device: Device;
  /** The board has just connected, and is not saved yet. */
  isOffer?: boolean;
  onClose(): void;
}

/** Saves a Bluetooth board, whose name is all there is to set. */
export function DeviceNameSheet({ device, isOffer = false, onClose }: DeviceNameSheetProps) {
  const t = useT();
  const { devices } = useApp();
  const form = useSchemaForm(schema, { name: device.name });
  return (
    <FormSheet
      title={t(isOffer ? 'devices.offer.title' : 'devices.editTitle')}
      form={form}
      onSave={({ name }) => devices.save({ ...device, name })}
      onClose={onClose}
      secondaryAction={isOffer ? <Button label={t('devices.offer.skip')} onPress={onClose} /> : undefined}
    >
      {isOffer && <Text color="secondaryText">{t('devices.offer.body')}</Text>}
      <FormText control={form.control} name="name" label={t('devices.form.name')} />
    </FormSheet>
  );
}
