import { FormSheet } from '@/components/ui/FormSheet';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import type { WifiDevice } from '@/lib/devices/device';
import type { WifiFormOutput } from '@/lib/devices/wifiForm';
import { useWifiForm } from './useWifiForm';
import { TestButton, TestOutcome, WifiFields } from './WifiFields';

interface WifiEditSheetProps {
  device: WifiDevice;
  token?: string;
  onClose(): void;
}

export function WifiEditSheet({ device, token, onClose }: WifiEditSheetProps) {
  const t = useT();
  const { connection } = useApp();
  const wifiForm = useWifiForm(device, token);

  async function save(values: WifiFormOutput) {
    const saved = await wifiForm.save(values);
    // The edit is most likely the cure for a failed connection.
    if (saved && connection.getState().device?.id === saved.id) connection.retry();
    return saved !== undefined;
  }

  return (
    <FormSheet
      title={t('devices.editTitle')}
      form={wifiForm.form}
      onSave={save}
      onClose={onClose}
      outcome={<TestOutcome wifiForm={wifiForm} />}
      secondaryAction={<TestButton wifiForm={wifiForm} />}
    >
      <WifiFields wifiForm={wifiForm} />
    </FormSheet>
  );
}
