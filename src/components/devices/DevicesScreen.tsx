import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { ConnectionChip } from '@/components/link/ConnectionChip';
import { ConnectionProblem } from '@/components/link/LinkProblem';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { icons } from '@/components/ui/icons';
import { goBack, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { BOARDS } from '@/content/boards';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { useT } from '@/hooks/useLocale';
import { READY_CONTROLS } from '@/lib/controls/readyControls';
import type { Device } from '@/lib/devices/device';
import { DeviceNameSheet } from './DeviceNameSheet';
import { SavedDevices } from './SavedDevices';
import { ScanCard } from './ScanCard';
import { useScanWhileShown } from './useScanWhileShown';
import { useWifiForm } from './useWifiForm';
import { WifiCard } from './WifiCard';

/** `next` is the control that the user was heading for, or `back`. Without it, Devices stays open. */
export function DevicesScreen({ next }: { next?: string }) {
  const t = useT();
  const haptic = useHaptics();
  const navigation = useNavigation();
  const { connection, devices, learn, scan } = useApp();
  const isConnected = useIsConnected();
  // Someone who has only Wi-Fi boards, or is building one from Learn, is spared the Bluetooth permission prompt.
  const [startsOnWifi] = useState(() => {
    const { items } = devices.getState();
    if (items.length === 0) return !BOARDS[learn.getState().board].bleName;
    return items.every(({ transport }) => transport === 'wifi');
  });
  const [tab, setTab] = useState<Device['transport']>(startsOnWifi ? 'wifi' : 'ble');
  const [unsaved, setUnsaved] = useState<Device>();
  // Kept here, so that what was typed outlives a look at the other tab.
  const wifiForm = useWifiForm();
  const { isDirty } = wifiForm.form.formState;
  useScanWhileShown(next !== undefined && !startsOnWifi);

  function moveOn() {
    const control = READY_CONTROLS.find((name) => name === next);
    if (control) router.replace(`/${control}`);
    else if (next) goBack();
  }

  async function connect(device: Device) {
    const inUse = connection.getState();
    if (inUse.device?.id === device.id && inUse.status.state === 'connecting') return;
    // Android connects more reliably with the scanner off.
    scan.stop();
    if (!(await connection.connect(device)) || !navigation.isFocused()) return;
    haptic('success');
    if (devices.getState().items.some(({ id }) => id === device.id)) moveOn();
    else setUnsaved(device);
  }

  function showTab(chosen: Device['transport']) {
    if (chosen === 'wifi') scan.stop();
    setTab(chosen);
  }

  function closeOffer() {
    setUnsaved(undefined);
    moveOn();
  }

  return (
    <Screen
      title={t('devices.title')}
      status={<ConnectionChip />}
      footer={
        next ? (
          <Button label={t(isConnected ? 'learn.openControl' : 'devices.continueWithout')} onPress={moveOn} />
        ) : undefined
      }
    >
      <ConnectionProblem />
      <SavedDevices onConnect={(device) => void connect(device)} />
      <Section title={t('devices.addBoard')}>
        <Segmented
          tabs
          label={t('devices.addBoard')}
          value={tab}
          onChange={showTab}
          options={[
            { value: 'ble', label: t('devices.bluetooth'), icon: icons.bluetooth },
            { value: 'wifi', label: t('devices.wifi'), icon: icons.wifi },
          ]}
        />
        {tab === 'ble' ? (
          <ScanCard onConnect={(device) => void connect(device)} />
        ) : (
          <WifiCard wifiForm={wifiForm} onConnect={(device) => void connect(device)} />
        )}
      </Section>
      <Button
        kind="plain"
        icon={icons.faq}
        label={t('devices.notFound')}
        onPress={() => router.navigate({ pathname: '/faq', params: { open: 'deviceNotFound' } })}
      />
      <DiscardGuard isDirty={tab === 'wifi' && isDirty} />
      {unsaved && <DeviceNameSheet device={unsaved} isOffer onClose={closeOffer} />}
    </Screen>
  );
}
