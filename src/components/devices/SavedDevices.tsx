import { useState } from 'react';
import { useStore } from 'zustand';
import { SavedDeviceButton } from '@/components/link/DeviceButton';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { icons } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import type { Device } from '@/lib/devices/device';
import { space } from '@/theme/theme';
import { DeviceNameSheet } from './DeviceNameSheet';
import { WifiEditSheet } from './WifiEditSheet';

export function SavedDevices({ onConnect }: { onConnect(device: Device): void }) {
  const t = useT();
  const { devices, notices } = useApp();
  const saved = useStore(devices, ({ items }) => items);
  const [editing, setEditing] = useState<{ device: Device; token?: string }>();
  const [deleting, setDeleting] = useState<Device>();
  const stopEditing = () => setEditing(undefined);

  // A form opened without its token would erase the token on saving.
  const edit = (device: Device) =>
    devices.tokens.get(device.id).then(
      (token) => setEditing({ device, token }),
      () => notices.show({ tone: 'danger', key: 'storage.readFailed' }),
    );

  return (
    <Section title={t('devices.saved')}>
      {saved.length === 0 && <Text color="secondaryText">{t('devices.empty')}</Text>}
      {saved.map((device) => (
        <Card
          key={device.id}
          testID="saved-device"
          style={{ gap: 0, paddingTop: space.xs, paddingBottom: 0 }}
        >
          <SavedDeviceButton device={device} onPress={() => onConnect(device)} />
          <Divider />
          <Row gap="none">
            <Row fill>
              {device.isDefault ? (
                <Text variant="caption" color="secondaryText" style={{ flex: 1 }}>
                  {t('devices.connectsAtLaunch')}
                </Text>
              ) : (
                <Button
                  kind="plain"
                  label={t('devices.setDefault')}
                  onPress={() => devices.setDefault(device.id)}
                  style={{ paddingHorizontal: 0 }}
                />
              )}
            </Row>
            <IconButton
              icon={icons.edit}
              label={t('common.editNamed', { name: device.name })}
              onPress={() => void edit(device)}
            />
            <IconButton
              icon={icons.delete}
              label={t('common.deleteNamed', { name: device.name })}
              onPress={() => setDeleting(device)}
            />
          </Row>
        </Card>
      ))}
      {editing?.device.transport === 'ble' && (
        <DeviceNameSheet device={editing.device} onClose={stopEditing} />
      )}
      {editing?.device.transport === 'wifi' && (
        <WifiEditSheet device={editing.device} token={editing.token} onClose={stopEditing} />
      )}
      {deleting && (
        <ConfirmSheet
          title={t('devices.deleteTitle', { name: deleting.name })}
          body={t('devices.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void devices.remove(deleting.id)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Section>
  );
}
