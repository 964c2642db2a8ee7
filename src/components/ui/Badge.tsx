import { View } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function Badge({ label, tone = 'info' }: { label: string; tone?: Tone }) {
  const { ink, wash } = TONES[tone];
  const backgroundColor = useColors()[wash];
  return (
    <View
      style={{ backgroundColor, borderRadius: radius.field, paddingHorizontal: space.sm, paddingVertical: 2 }}
    >
      <Text variant="monoSmall" color={ink}>
        {label}
      </Text>
    </View>
  );
}
