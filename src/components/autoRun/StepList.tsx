import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { SortableList } from '@/components/ui/SortableList';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import type { Sequence, Step } from '@/lib/run/sequence';
import { radius, space } from '@/theme/theme';
import { StepLine } from './StepLine';

/** Rows that can be dragged are costly, so a long sequence is edited a page at a time. */
const PAGE_SIZE = 20;

interface StepListProps {
  sequence: Sequence;
  /** The page with this step is shown. */
  shownIndex: number;
  onShowIndex(index: number): void;
  onEdit(step: Step): void;
}

export const StepList = memo(function StepList({ sequence, shownIndex, onShowIndex, onEdit }: StepListProps) {
  const t = useT();
  const { sequences } = useApp();
  const { steps } = sequence;
  const total = steps.length;
  const start = Math.floor(Math.min(shownIndex, total - 1) / PAGE_SIZE) * PAGE_SIZE;
  const end = Math.min(start + PAGE_SIZE, total);
  const reorderPage = (ids: string[]) =>
    sequences.reorderSteps(sequence.id, [...steps.slice(0, start).map(({ id }) => id), ...ids]);

  const pager = total > PAGE_SIZE && (
    <Row>
      <IconButton
        kind="outline"
        icon={icons.back}
        label={t('autoRun.earlierSteps')}
        disabled={start === 0}
        onPress={() => onShowIndex(start - 1)}
      />
      <Text variant="caption" color="secondaryText">
        {t('autoRun.page', { first: start + 1, last: end, total })}
      </Text>
      <IconButton
        kind="outline"
        icon={icons.next}
        label={t('autoRun.laterSteps')}
        disabled={end === total}
        onPress={() => onShowIndex(end)}
      />
    </Row>
  );
  return (
    <Section title={t('autoRun.steps')} action={pager}>
      <SortableList
        key={start}
        items={steps.slice(start, end)}
        nameOf={({ command }) => command}
        onReorder={reorderPage}
        renderItem={(step, handle, index) => (
          <Card testID="step" style={styles.card}>
            <Touchable accessibilityHint={t('common.edit')} onPress={() => onEdit(step)} style={styles.step}>
              <StepLine step={step} index={start + index} />
            </Touchable>
            {handle}
          </Card>
        )}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, borderRadius: radius.tile },
  step: { flex: 1, paddingStart: space.card, paddingVertical: space.card },
});
