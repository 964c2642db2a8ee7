import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line } from 'react-native-svg';
import { sliderAccess } from '@/components/controls/access/access';
import { Direction } from '@/components/ui/Direction';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMeasuredSize } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useLocale';
import { useStableCallback } from '@/hooks/useStableCallback';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { clamp } from '@/lib/numbers';
import { indexAt, plot, valueAxis } from '@/lib/readings/chart';
import type { Sample } from '@/lib/readings/series';
import { radius, space, typeScale } from '@/theme/theme';
import type { TileView } from './tileView';
import { Trace } from './Trace';

/** A drag must go this far sideways before it goes as far up or down, or it is a scroll. */
const INTENT_DISTANCE = 8;
/** From this width there is room for a time under the middle sample. */
const THREE_TIMES_FROM = 420;
/** Puts the middle of the first and last label on the plot's edges. */
const LABEL_OVERHANG = typeScale.monoSmall.lineHeight / 2;

interface ChartProps {
  /** At least one. */
  samples: readonly Sample[];
  view: TileView;
  /** As the board prints them, which may be more than the tile shows. */
  printedDecimals: number;
  isStale: boolean;
  height: number;
}

/** A line chart with labelled axes. A touch marks a sample, and a drag holds the chart still meanwhile. */
export function Chart({ view, printedDecimals, isStale, height, ...props }: ChartProps) {
  const { t, formatNumber, formatTime } = useLocale();
  const colors = useColors();
  const styles = useStyles();
  const { width, onLayout } = useMeasuredSize();
  const [underFinger, setUnderFinger] = useState<readonly Sample[]>();
  const [marked, setMarked] = useState<Sample>();
  const samples = underFinger ?? props.samples;

  const sampleAt = (x: number) => samples[indexAt(x, width, samples.length)];
  const tap = useStableCallback((x: number) => setMarked(sampleAt(x) === marked ? undefined : sampleAt(x)));
  const drag = useStableCallback((x: number) => {
    setUnderFinger(samples);
    setMarked(sampleAt(x));
  });
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-INTENT_DISTANCE, INTENT_DISTANCE])
          .failOffsetY([-INTENT_DISTANCE, INTENT_DISTANCE])
          .onUpdate(({ x }) => drag(x))
          .onFinalize(() => setUnderFinger(undefined)),
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(INTENT_DISTANCE)
          .onStart(({ x }) => tap(x)),
      ),
    [drag, tap],
  );

  const axis = valueAxis(samples, printedDecimals);
  const points = plot(samples, axis, { width, height });
  const last = samples.length - 1;
  const markedIndex = marked ? samples.indexOf(marked) : -1;
  const mark = points[markedIndex];
  const spokenIndex = mark ? markedIndex : last;
  const step = (by: number) => setMarked(samples[clamp(spokenIndex + by, 0, last)]);
  const timeAt = (index: number) => formatTime(samples[index]?.at ?? 0);
  const valueAt = (index: number) => view.formatWithUnit(samples[index]?.value ?? 0);
  const timed = new Set([0, width >= THREE_TIMES_FROM ? Math.round(last / 2) : 0, last]);

  return (
    <Direction
      direction="ltr"
      {...sliderAccess({ range: { min: 0, max: last }, stepBy: step })}
      aria-label={t('readings.chart.label', { name: view.label })}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={spokenIndex}
      aria-valuetext={`${valueAt(spokenIndex)}, ${timeAt(spokenIndex)}`}
      style={styles.chart}
    >
      <View testID="chart-values" style={[styles.values, { height: height + 2 * LABEL_OVERHANG }]}>
        {axis.ticks.map((tick, index) => (
          <AxisLabel key={index} text={formatNumber(tick, axis.decimals)} />
        ))}
      </View>
      <Column fill>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View testID="chart-plot" onLayout={onLayout} style={{ height, marginTop: LABEL_OVERHANG }}>
            <Trace
              points={points}
              width={width}
              height={height}
              isStale={isStale}
              strokeWidth={2}
              gridYs={axis.ticks.map((_, index, { length }) => Math.round((index * height) / (length - 1)))}
            >
              {mark && (
                <>
                  <Line
                    x1={mark.x}
                    x2={mark.x}
                    y2={height}
                    stroke={colors.strongBorder}
                    strokeDasharray="3 3"
                  />
                  <Circle
                    cx={mark.x}
                    cy={mark.y}
                    r={5}
                    fill={colors.card}
                    stroke={colors.icon}
                    strokeWidth={2.5}
                  />
                </>
              )}
            </Trace>
            {mark && (
              <View
                testID="chart-point"
                style={[
                  styles.flag,
                  mark.x > width / 2 ? { end: width - mark.x + space.gap } : { start: mark.x + space.gap },
                ]}
              >
                <Text variant="mono">{valueAt(markedIndex)}</Text>
                <AxisLabel text={timeAt(markedIndex)} />
              </View>
            )}
          </View>
        </GestureDetector>
        <Row testID="chart-times" justify={last === 0 ? 'flex-end' : 'space-between'}>
          {[...timed].map((sampleIndex, index) => (
            <AxisLabel key={index} text={timeAt(sampleIndex)} />
          ))}
        </Row>
      </Column>
    </Direction>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="monoSmall" color="secondaryText" maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { flexDirection: 'row', gap: space.sm, paddingEnd: space.xs },
  values: { flexDirection: 'column-reverse', alignItems: 'flex-end', justifyContent: 'space-between' },
  flag: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
