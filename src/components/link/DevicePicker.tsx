import { router, usePathname } from 'expo-router';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { SavedDeviceButton } from './DeviceButton';

export function DevicePicker({ onClose }: { onClose(): void }) {
  const t = useT();
  const { connection, devices } = useApp();
  const saved = useStore(devices, ({ items }) => items);
  const isIdle = useStore(connection, ({ status }) => status.state === 'idle');
  const isOnDevices = usePathname() === '/devices';
  const closeAnd = (action: () => unknown) => () => {
    onClose();
    action();
  };

  const footer = (
    <ButtonRow>
      {!isIdle && <Button label={t('link.disconnect')} onPress={closeAnd(connection.disconnect)} />}
      <Button
        kind="primary"
        label={t('link.manage')}
        onPress={closeAnd(() => isOnDevices || router.push('/devices'))}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={t('link.picker')} onClose={onClose} footer={footer}>
      {saved.length === 0 ? (
        <Text color="secondaryText">{t('devices.empty')}</Text>
      ) : (
        <ListCard>
          {saved.map((device) => (
            <SavedDeviceButton
              key={device.id}
              device={device}
              onPress={closeAnd(() => connection.connect(device))}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
