import { memo, useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { Direction } from '@/components/ui/Direction';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import { useWindowShape } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useLocale';
import { summarise } from '@/lib/readings/chart';
import { samplesAsCsv } from '@/lib/readings/csv';
import type { Latest } from '@/lib/readings/series';
import { space } from '@/theme/theme';
import { Chart } from './Chart';
import type { TileData } from './ReadingTile';
import { tileView } from './tileView';

const PLOT_HEIGHT = { short: 120, phone: 150, tablet: 260 };

type ChartCardProps = TileData & { latest: Latest };

/** The chart of one tile, with its figures and actions. */
export const ChartCard = memo(function ChartCard({ tile, age, ...live }: ChartCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const copy = useCopy();
  const { isShort, isWide } = useWindowShape();
  const [paused, setPaused] = useState<typeof live>();
  const { latest, samples } = paused ?? live;
  const view = tileView(tile, latest, locale);
  const summary = summarise(samples);

  return (
    <Card testID="chart" style={{ gap: space.gap, paddingVertical: space.gap }}>
      <CardHeader
        icon={view.icon}
        title={view.label}
        subtitle={
          paused
            ? t('readings.chart.paused')
            : (age ?? t('readings.chart.samples', { count: samples.length }))
        }
      >
        <Row gap="none" style={{ marginEnd: -space.sm }}>
          <IconButton
            icon={paused ? icons.play : icons.pause}
            kind={paused ? 'primary' : 'plain'}
            label={t(paused ? 'readings.chart.resume' : 'readings.chart.pause')}
            onPress={() => setPaused(paused ? undefined : live)}
          />
          <IconButton
            icon={icons.copy}
            label={t('readings.chart.copy')}
            onPress={() => copy(samplesAsCsv(samples, tile.key, view.unit))}
          />
        </Row>
      </CardHeader>
      <Chart
        samples={samples}
        view={view}
        printedDecimals={latest.decimals}
        isStale={age !== undefined}
        height={PLOT_HEIGHT[isShort ? 'short' : isWide ? 'tablet' : 'phone']}
      />
      <Divider />
      <Direction direction="ltr">
        <Row wrap>
          {(['min', 'mean', 'max'] as const).map((name) => (
            <Column key={name} accessible gap="none" align="center" style={{ flexGrow: 1 }}>
              <Text variant="caption" color="secondaryText">
                {t(`readings.chart.${name}`)}
              </Text>
              <Text testID={`chart-${name}`} variant="mono">
                {view.formatWithUnit(summary[name], name === 'mean' ? 1 : 0)}
              </Text>
            </Column>
          ))}
        </Row>
      </Direction>
    </Card>
  );
});
