import { View } from 'react-native';
import { useColors } from '@/hooks/useTheme';

/** The weakest signal, in dBm, that lights each bar. */
const BAR_THRESHOLDS = [-Infinity, -85, -75, -62];

export function isWeakSignal(rssi: number | undefined): boolean {
  return rssi !== undefined && BAR_THRESHOLDS.filter((threshold) => rssi >= threshold).length === 1;
}

export function SignalBars({ rssi }: { rssi: number }) {
  const colors = useColors();
  const lit = isWeakSignal(rssi) ? colors.warning : colors.success;
  return (
    <View aria-hidden style={{ flexDirection: 'row', alignItems: 'flex-end', gap: 2 }}>
      {BAR_THRESHOLDS.map((threshold, index) => (
        <View
          key={threshold}
          style={{
            width: 3,
            height: 5 + index * 3,
            borderRadius: 1,
            backgroundColor: rssi >= threshold ? lit : colors.border,
          }}
        />
      ))}
    </View>
  );
}
