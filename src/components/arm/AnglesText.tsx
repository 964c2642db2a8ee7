import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Angles } from '@/lib/arm/joints';

export function AnglesText({ angles }: { angles: Angles }) {
  const { formatNumber } = useLocale();
  return (
    <Text variant="monoSmall" color="secondaryText">
      {angles.map((angle) => formatNumber(angle)).join(' ')}
    </Text>
  );
}
