import { memo, useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { glyph, icons } from '@/components/ui/icons';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useStableCallback } from '@/hooks/useStableCallback';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { stepMark, stepsDone } from '@/lib/run/progress';
import type { Step } from '@/lib/run/sequence';
import { motion, radius, space, typeScale } from '@/theme/theme';
import { StepLine } from './StepLine';

/** Quicker steps do not fade: that would smear, and the constant painting would delay Stop. */
const FADES_FROM_MS = 400;
const FADE = { transitionProperty: 'backgroundColor', transitionDuration: motion.stickReturnMs } as const;

const MARKS = {
  waiting: { icon: glyph('circle', 'radio_button_unchecked'), ink: 'strongBorder', wash: 'card' },
  current: { icon: icons.play, ink: 'primaryText', wash: 'primaryWash' },
  done: { icon: icons.success, ink: 'successText', wash: 'successWash' },
} as const;

/** Only the rows in sight are rendered, and a step forward renders two of them again. */
export const RunSteps = memo(function RunSteps({ steps }: { steps: Step[] }) {
  const t = useT();
  const styles = useStyles();
  const { runs } = useApp();
  const { fontScale } = useWindowDimensions();
  const height = Math.ceil(typeScale.mono.lineHeight * Math.min(fontScale, MAX_FONT_SCALE)) + 2 * space.card;
  const list = useRef<FlatList<Step>>(null);
  const view = useRef({ top: 0, height: 0 });

  const showCurrent = useStableCallback(() => {
    const { run } = runs.getState();
    const index = run ? Math.min(stepsDone(run, steps), steps.length - 1) : 0;
    const fromTop = index * height - view.current.top;
    if (fromTop >= 0 && fromTop + height <= view.current.height) return;
    list.current?.scrollToOffset({ offset: Math.max(0, index - 1) * height, animated: false });
  });
  useEffect(
    () => runs.subscribe(({ run }, before) => run?.stepId !== before.run?.stepId && showCurrent()),
    [runs, showCurrent],
  );

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        aria-label={t('autoRun.steps')}
        tabIndex={0}
        data={steps}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
        onLayout={({ nativeEvent }) => {
          view.current.height = nativeEvent.layout.height;
          showCurrent();
        }}
        onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
        renderItem={({ item, index }) => <StepRow step={item} steps={steps} index={index} height={height} />}
        style={styles.list}
      />
    </View>
  );
});

interface StepRowProps {
  step: Step;
  steps: Step[];
  index: number;
  height: number;
}

const StepRow = memo(function StepRow({ step, steps, index, height }: StepRowProps) {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const mark = useStore(useApp().runs, ({ run }) => run && stepMark(run, steps, index));
  const { icon, ink, wash } = MARKS[mark ?? 'waiting'];
  return (
    <Animated.View
      accessible
      testID="run-step"
      style={[styles.row, { height, backgroundColor: colors[wash] }, step.waitMs >= FADES_FROM_MS && FADE]}
    >
      <View role={mark && 'img'} aria-label={mark && t(`autoRun.marks.${mark}`)}>
        <Icon glyph={icon} color={ink} />
      </View>
      <View style={styles.fill}>
        <StepLine step={step} index={index} numberOfLines={1} />
      </View>
    </Animated.View>
  );
});

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  list: {
    flexGrow: 0,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
