import { use } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Callout } from '@/components/ui/Callout';
import { Card, CardHeader } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { ScrollRefContext } from '@/components/ui/scrollRef';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import type { Device } from '@/lib/devices/device';
import type { WifiFormOutput } from '@/lib/devices/wifiForm';
import type { WifiForm } from './useWifiForm';
import { TestButton, TestOutcome, WifiFields } from './WifiFields';

export function WifiCard({ wifiForm, onConnect }: { wifiForm: WifiForm; onConnect(device: Device): void }) {
  const t = useT();
  const { link, services } = useApp();
  const scrollRef = use(ScrollRefContext);
  const { form } = wifiForm;

  async function save(values: WifiFormOutput) {
    const device = await wifiForm.save(values);
    if (!device) return;
    form.reset();
    Keyboard.dismiss();
    scrollRef?.current?.scrollTo({ y: 0, animated: false });
    if (link.status.state !== 'connected') onConnect(device);
  }

  return (
    <Card>
      <CardHeader icon={icons.wifi} title={t('devices.form.title')} subtitle={t('devices.form.subtitle')} />
      <WifiFields wifiForm={wifiForm} />
      {services.systemSettings.promptsForLocalNetwork && <Callout body={t('devices.form.localNetwork')} />}
      <TestOutcome wifiForm={wifiForm} />
      <ButtonRow>
        <TestButton wifiForm={wifiForm} />
        <Button
          kind="primary"
          label={t('common.save')}
          busy={form.formState.isSubmitting}
          onPress={() => void form.handleSubmit(save)()}
        />
      </ButtonRow>
    </Card>
  );
}
