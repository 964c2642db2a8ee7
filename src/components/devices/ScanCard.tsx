import { Fragment } from 'react';
import { useStore } from 'zustand';
import { DeviceButton } from '@/components/link/DeviceButton';
import { LinkProblem } from '@/components/link/LinkProblem';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { newDeviceBasics, type Device } from '@/lib/devices/device';

const hasBleId = (bleId: string) => (device?: Device) =>
  device?.transport === 'ble' && device.bleId === bleId;

export function ScanCard({ onConnect }: { onConnect(device: Device): void }) {
  const t = useT();
  const { scan, devices, connection } = useApp();
  const { phase, error, rows, unnamed } = useStore(scan);
  const saved = useStore(devices, ({ items }) => items);
  const isScanning = phase === 'scanning';

  function deviceFor(bleId: string, name: string): Device {
    const known = [...saved, connection.getState().device].find(hasBleId(bleId));
    return known ?? { ...newDeviceBasics(name), transport: 'ble', bleId };
  }

  return (
    <Card>
      <CardHeader
        icon={icons.bluetooth}
        title={t('devices.scan.title')}
        subtitle={t('devices.scan.subtitle')}
      />
      <Button
        kind="primary"
        busy={isScanning}
        label={t(isScanning ? 'devices.scan.running' : 'devices.scan.start')}
        onPress={scan.start}
      />
      {rows.length > 0 && (
        <Column testID="scan-results" gap="xs">
          {rows.map(({ bleId, name = t('devices.scan.unnamed'), rssi }, index) => (
            <Fragment key={bleId}>
              {index > 0 && <Divider />}
              <DeviceButton
                name={name}
                address={bleId}
                transport="ble"
                rssi={rssi}
                badge={saved.some(hasBleId(bleId)) ? t('devices.savedBadge') : undefined}
                isSameAs={hasBleId(bleId)}
                onPress={() => onConnect(deviceFor(bleId, name))}
              />
            </Fragment>
          ))}
        </Column>
      )}
      {error && <LinkProblem code={error} />}
      {phase === 'ended' && !error && rows.length === 0 && (
        <Text color="secondaryText">{t('devices.scan.nothingFound')}</Text>
      )}
      {unnamed.length > 0 && (
        <Button
          kind="plain"
          label={t('devices.scan.showUnnamed', { count: unnamed.length })}
          onPress={scan.showUnnamed}
        />
      )}
    </Card>
  );
}
