import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/ui/Badge';
import { IconSquare } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { displayAddress, type Device } from '@/lib/devices/device';
import { space } from '@/theme/theme';
import { SignalBars } from './SignalBars';

interface DeviceButtonProps {
  name: string;
  address: string;
  transport: Device['transport'];
  badge?: string;
  rssi?: number;
  isSameAs(inUse: Device): boolean;
  onPress(): void;
}

/** A saved or scanned board, which a tap connects. */
export function DeviceButton({
  name,
  address,
  transport,
  badge,
  rssi,
  isSameAs,
  onPress,
}: DeviceButtonProps) {
  const t = useT();
  const colors = useColors();
  const state = useStore(useApp().connection, ({ device, status }) =>
    device && isSameAs(device) ? status.state : 'idle',
  );
  const isBusy = state === 'connecting' || state === 'reconnecting';
  const glyph = transport === 'ble' ? icons.bluetooth : icons.wifi;

  return (
    <Touchable aria-busy={isBusy} onPress={onPress} style={styles.row}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.icon} style={styles.spinner} />
      ) : (
        <IconSquare glyph={glyph} active={state === 'connected'} />
      )}
      <Column gap="none" fill>
        <Row>
          <Text variant="cardTitle" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {badge ? <Badge label={badge} /> : null}
        </Row>
        <Text variant="monoSmall" color="secondaryText" numberOfLines={1}>
          {address}
        </Text>
      </Column>
      {rssi !== undefined && (
        <Column gap="xs" align="flex-end">
          <SignalBars rssi={rssi} />
          <Text variant="monoSmall" color="secondaryText">
            {t('link.rssi', { rssi })}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

export function SavedDeviceButton({ device, onPress }: { device: Device; onPress(): void }) {
  const t = useT();
  return (
    <DeviceButton
      name={device.name}
      address={displayAddress(device)}
      transport={device.transport}
      badge={device.isDefault ? t('devices.defaultBadge') : undefined}
      isSameAs={({ id }) => id === device.id}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingVertical: space.sm },
  spinner: { width: 34 },
  name: { flexShrink: 1 },
});
