import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useLocale';
import { Direction } from '@/components/ui/Direction';

/** What an early end sends. */
export function StopLines({ lines }: { lines: readonly string[] }) {
  const t = useT();
  return (
    <Row accessible testID="stop-command" wrap>
      <Text color="secondaryText" style={{ flexGrow: 1 }}>
        {t('autoRun.stop.title')}
      </Text>
      {lines.length === 0 && <Text color="secondaryText">{t('autoRun.stop.none')}</Text>}
      {lines.map((line) => (
        <Direction key={line} direction="ltr" style={{ maxWidth: '100%' }}>
          <Badge tone="danger" label={line} />
        </Direction>
      ))}
    </Row>
  );
}
