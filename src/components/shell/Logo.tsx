import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import { space } from '@/theme/theme';

const SPOKE_ANGLES = [0, 45, 90, 135];

/** A ship's helm whose hub is a chip, and whose spokes are its pins. */
export function Logo({ size }: { size: number }) {
  const { primary, onPrimary } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-32 -32 64 64">
      <Rect x={-32} y={-32} width={64} height={64} rx={15} fill={primary} />
      {SPOKE_ANGLES.map((angle) => (
        <Line
          key={angle}
          x1={-22}
          x2={22}
          transform={`rotate(${angle})`}
          stroke={onPrimary}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
      ))}
      <Circle r={15.5} fill="none" stroke={onPrimary} strokeWidth={3.6} />
      <Rect x={-6.5} y={-6.5} width={13} height={13} rx={2.5} fill={onPrimary} />
      <Rect x={-2.5} y={-2.5} width={5} height={5} rx={0.8} fill={primary} />
    </Svg>
  );
}

export function TopBarLogo() {
  return (
    <View style={{ marginEnd: space.xs }}>
      <Logo size={32} />
    </View>
  );
}
