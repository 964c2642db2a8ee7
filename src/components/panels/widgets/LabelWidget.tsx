import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { useStoreWhileShown } from '@/hooks/useStoreWhileShown';
import { formatOf } from '@/lib/readings/tile';
import { space } from '@/theme/theme';
import { WidgetCard } from './WidgetCard';
import type { WidgetProps } from './widgetProps';

export function LabelWidget({ widget: { label, sensorKey } }: Pick<WidgetProps<'label'>, 'widget'>) {
  return sensorKey ? (
    <WidgetCard label={label}>
      <Readout sensorKey={sensorKey} />
    </WidgetCard>
  ) : (
    <Text role="heading" aria-level={2} variant="section" style={{ marginTop: space.xs }}>
      {label}
    </Text>
  );
}

function Readout({ sensorKey }: { sensorKey: string }) {
  const { t, formatNumber } = useLocale();
  const { latest, tiles } = useStoreWhileShown(useApp().readings);
  const reading = latest.get(sensorKey);
  const { unit, decimals } = formatOf(
    tiles.find(({ key }) => key === sensorKey) ?? { key: sensorKey },
    reading,
  );
  const caption = reading?.live ? unit : t('panels.waiting');
  return (
    <>
      <Text
        variant="figure"
        color={reading?.live ? 'text' : 'secondaryText'}
        centered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {reading ? formatNumber(reading.value, decimals) : '–'}
      </Text>
      {caption ? (
        <Text variant="caption" color="secondaryText" centered>
          {caption}
        </Text>
      ) : null}
    </>
  );
}
