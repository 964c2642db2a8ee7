import { useFocusEffect } from 'expo-router';
import { use, useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollRefContext } from '@/components/ui/scrollRef';
import { Column, Row } from '@/components/ui/Stack';
import { useApp } from '@/hooks/useApp';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { useHaptics } from '@/hooks/useHaptics';
import { useMeasuredSize, useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useStoreWhileShown } from '@/hooks/useStoreWhileShown';
import { staleAge } from '@/lib/readings/age';
import type { Sample } from '@/lib/readings/series';
import { space } from '@/theme/theme';
import { ChartCard } from './ChartCard';
import { ReadingTile, type TileData } from './ReadingTile';

const MIN_CELL_WIDTH = 160;
const CLOCK_TICK_MS = 1000;
const NO_SAMPLES: readonly Sample[] = [];

/** The chart and the tiles, apart from the screen's frame so that a reading does not render that too. */
export function Dashboard() {
  const { isShort } = useWindowShape();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredSize();
  const scrollRef = use(ScrollRefContext);
  const haptic = useHaptics();
  const shown = useShownTiles();
  const drawn = useFirstScreenful(shown);
  const [chosenId, setChosenId] = useState<string>();

  const withValues = shown.flatMap(({ latest, ...data }) => (latest ? { ...data, latest } : []));
  const charted = withValues.find(({ tile }) => tile.id === chosenId) ?? withValues[0];
  const choose = useStableCallback((id: string) => {
    haptic('tick');
    setChosenId(id);
    scrollRef?.current?.scrollTo({ y: 0 });
  });
  const columns = width === 0 ? 2 : Math.max(1, Math.floor(width / (MIN_CELL_WIDTH * fontScale)));
  const Layout = isShort ? Row : Column;

  return (
    <Layout gap="gap" align={isShort ? 'flex-start' : 'stretch'}>
      {charted && (
        <View style={isShort && { width: '54%' }}>
          <ChartCard key={charted.tile.key} {...charted} />
        </View>
      )}
      <Row
        wrap
        gap="none"
        align="stretch"
        fill={isShort}
        onLayout={onLayout}
        style={{ margin: -space.gap / 2 }}
      >
        {drawn.map((data) => (
          // Rounded down, or the last of three cells may not fit its row.
          <View
            key={data.tile.id}
            style={{ width: `${Math.floor(1e4 / columns) / 100}%`, padding: space.gap / 2 }}
          >
            <ReadingTile {...data} isCharted={data.tile === charted?.tile} onChoose={choose} />
          </View>
        ))}
      </Row>
    </Layout>
  );
}

function useShownTiles(): TileData[] {
  const t = useT();
  const { tiles, latest: latestByKey, history } = useStoreWhileShown(useApp().readings);
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow(Date.now());
      tick();
      const timer = setInterval(tick, CLOCK_TICK_MS);
      return () => clearInterval(timer);
    }, []),
  );

  return tiles
    .filter(({ hidden }) => !hidden)
    .map((tile) => {
      const latest = latestByKey.get(tile.key);
      const samples = history.get(tile.key) ?? NO_SAMPLES;
      const age = latest && staleAge(latest, samples, now);
      return { tile, latest, samples, age: age && t(age.key, age.params) };
    });
}
