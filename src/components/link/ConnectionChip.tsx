import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';
import { DevicePicker } from './DevicePicker';
import { isWeakSignal, SignalBars } from './SignalBars';

const DOT_COLORS = {
  idle: 'strongBorder',
  scanning: 'icon',
  connecting: 'icon',
  reconnecting: 'warning',
  connected: 'success',
  failed: 'danger',
} as const;

/** The device in use and its state. A tap opens the device picker. */
export function ConnectionChip() {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const { connection, scan } = useApp();
  const { status, device, rssi } = useStore(connection);
  const isScanning = useStore(scan, ({ phase }) => phase === 'scanning');
  const [isPicking, setPicking] = useState(false);
  const state = isScanning && status.state === 'idle' ? 'scanning' : status.state;
  // Screens lower in the stack stay mounted, and only one chip may answer to the id.
  const testID = useIsFocused() ? 'connection-chip' : undefined;

  return (
    <>
      <Touchable testID={testID} aria-live="polite" onPress={() => setPicking(true)} style={styles.chip}>
        <View
          style={[
            styles.dot,
            { backgroundColor: colors[isWeakSignal(rssi) ? 'warning' : DOT_COLORS[state]] },
          ]}
        />
        <Column gap="none" fill>
          <Text variant="label" numberOfLines={device ? 1 : undefined}>
            {device?.name ?? t('link.noDevice')}
          </Text>
          <Text variant="monoSmall" color="secondaryText">
            {t(`link.state.${state}`)}
          </Text>
        </Column>
        {rssi !== undefined && <SignalBars rssi={rssi} />}
        <Icon glyph={icons.expand} color="secondaryText" size={16} />
      </Touchable>
      {isPicking && <DevicePicker onClose={() => setPicking(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dot: { width: 10, height: 10, borderRadius: radius.round },
}));
