import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { shareDone } from '@/lib/run/progress';
import { LOOP, type Step } from '@/lib/run/sequence';
import { radius, space } from '@/theme/theme';
import { EarlyEnd } from './EarlyEnd';
import { StopLines } from './StopLines';

export function RunProgress({ steps }: { steps: Step[] }) {
  const t = useT();
  const styles = useStyles();
  const run = useStore(useApp().runs, (state) => state.run);
  if (!run) return null;
  const { round, end } = run;
  const { rounds, stopLines } = run.plan;
  const state = end && (end === 'finished' ? end : 'stopped');

  return (
    <Card style={styles.card}>
      <Row justify="space-between" wrap>
        <Text testID="run-state" aria-live="polite" variant="section">
          {t(state ? `autoRun.ends.${state}` : 'autoRun.running')}
        </Text>
        {rounds !== 1 && (
          <Text variant="monoSmall" color="secondaryText">
            {rounds === LOOP ? t('autoRun.round', { round }) : t('autoRun.roundOf', { round, rounds })}
          </Text>
        )}
      </Row>
      <EarlyEnd source="autoRun" />
      <View style={styles.rail}>
        <View style={[styles[state ?? 'running'], { width: `${shareDone(run, steps) * 100}%` }]} />
      </View>
      <StopLines lines={stopLines} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.gap },
  rail: {
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  running: { backgroundColor: colors.icon },
  finished: { backgroundColor: colors.success },
  stopped: { backgroundColor: colors.warning },
}));
