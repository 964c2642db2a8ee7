import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMeasuredSize } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { plot, summarise } from '@/lib/readings/chart';
import type { Latest, Sample } from '@/lib/readings/series';
import type { SensorTile } from '@/lib/readings/tile';
import { radius, space } from '@/theme/theme';
import { Figure } from './Figure';
import { tileView } from './tileView';
import { Trace } from './Trace';

/** A tile and what is known of its key. */
export interface TileData {
  tile: SensorTile;
  latest?: Latest;
  samples: readonly Sample[];
  /** In words, and only once the value is stale. */
  age?: string;
}

interface ReadingTileProps extends TileData {
  isCharted: boolean;
  onChoose(id: string): void;
}

export const ReadingTile = memo(function ReadingTile(props: ReadingTileProps) {
  const { tile, latest, samples, age, isCharted, onChoose } = props;
  const locale = useLocale();
  const styles = useStyles();
  const { onLayout, ...size } = useMeasuredSize();
  const { label, icon, unit, format } = tileView(tile, latest, locale);
  const note = latest ? age : locale.t('readings.noValue');
  const isStale = note !== undefined;

  return (
    <Touchable
      testID={`reading-${tile.key}`}
      accessibilityHint={locale.t('readings.chart.show')}
      accessibilityState={{ selected: isCharted }}
      onPress={() => onChoose(tile.id)}
      style={[styles.tile, isCharted && styles.charted]}
    >
      <Row gap="xs" align="flex-start" style={styles.header}>
        <Icon glyph={icon} size={18} color={isStale ? 'secondaryText' : 'icon'} />
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Figure value={latest ? format(latest.value) : '–'} unit={unit} isStale={isStale} />
      <Row align="flex-end">
        {isStale && (
          <Text variant="caption" color={latest ? 'warningText' : 'secondaryText'} style={styles.note}>
            {note}
          </Text>
        )}
        <View onLayout={onLayout} style={styles.sparkline}>
          {samples.length > 1 && (
            <Trace
              {...size}
              points={plot(samples, summarise(samples), size)}
              isStale={isStale}
              strokeWidth={1.5}
            />
          )}
        </View>
      </Row>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    gap: space.xs,
    padding: space.gap,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  charted: { borderColor: colors.icon, backgroundColor: colors.primaryWash },
  header: { flexGrow: 1 },
  label: { flex: 1 },
  note: { flexShrink: 1 },
  sparkline: { flex: 1, minWidth: space.lg, height: 26, marginEnd: space.xs },
}));
