import { LineText } from '@/components/terminal/LineText';
import { Card, CardHeader } from '@/components/ui/Card';
import { Direction } from '@/components/ui/Direction';
import { icons } from '@/components/ui/icons';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useStoreWhileShown } from '@/hooks/useStoreWhileShown';
import { useColors } from '@/hooks/useTheme';
import { radius, space, type ColorName } from '@/theme/theme';

export const EXAMPLE_LINE = 'temp=23.4';

/** While the board talks and nothing that it says is a reading: its last line, beside one that would be. */
export function UnreadLine() {
  const t = useT();
  const { unreadLine } = useStoreWhileShown(useApp().readings);
  if (unreadLine === undefined) return null;
  return (
    <Card testID="unread-line">
      <CardHeader icon={icons.terminal} title={t('readings.unread.title')} />
      <Specimen title={t('readings.unread.last')} line={unreadLine} wash="warningWash" />
      <Specimen title={t('readings.unread.expected')} line={EXAMPLE_LINE} wash="successWash" />
    </Card>
  );
}

function Specimen({ title, line, wash }: { title: string; line: string; wash: ColorName }) {
  const backgroundColor = useColors()[wash];
  return (
    <Column gap="xs">
      <Text variant="caption" color="secondaryText">
        {title}
      </Text>
      <Direction direction="ltr" style={{ backgroundColor, padding: space.gap, borderRadius: radius.field }}>
        <LineText line={line} numberOfLines={3} />
      </Direction>
    </Column>
  );
}
