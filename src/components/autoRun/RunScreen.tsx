import { Redirect } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { KeepAwake } from '@/components/controls/KeepAwake';
import { StopButton } from '@/components/controls/StopButton';
import { ConnectionChip } from '@/components/link/ConnectionChip';
import { ConnectionProblem } from '@/components/link/LinkProblem';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { icons } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { space } from '@/theme/theme';
import { RunProgress } from './RunProgress';
import { RunSteps } from './RunSteps';
import { useRunningSource } from './useRun';

/** The sequence that is running, or that ran last. */
export function RunScreen() {
  const t = useT();
  const { sequences, runs } = useApp();
  const isConnected = useIsConnected();
  const { isShort } = useWindowShape();
  const sequence = useStore(sequences, ({ lastRun }) => lastRun);
  const asSaved = useStore(sequences, ({ items }) => items.find(({ id }) => id === sequence?.id));
  const isRunning = useRunningSource() === 'autoRun';
  const plan = useStore(runs, ({ run }) => run?.plan);
  if (!sequence || plan?.source !== 'autoRun') return <Redirect href="/auto-run" />;
  const canStop = isRunning || (isConnected && plan.stopLines.length > 0);

  // Stop keeps its place after the end, so that a second tap on it cannot start the run again.
  const footer = (
    <ButtonRow>
      <Button
        icon={icons.retry}
        label={t('autoRun.runAgain')}
        disabled={isRunning || !isConnected || !asSaved?.steps.length}
        onPress={() => asSaved && sequences.run(asSaved)}
      />
      <StopButton disabled={!canStop} onPress={() => runs.runner.halt()} />
    </ButtonRow>
  );
  return (
    <Screen title={sequence.name} status={<ConnectionChip />} footer={footer} fixed>
      {isRunning && <KeepAwake />}
      <Column gap="gap" fill style={isShort && styles.sideways}>
        <ScrollView style={isShort ? styles.beside : styles.above} contentContainerStyle={styles.summary}>
          <ConnectionProblem />
          <RunProgress steps={sequence.steps} />
        </ScrollView>
        <RunSteps steps={sequence.steps} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideways: { flexDirection: 'row' },
  beside: { flex: 1 },
  above: { flexGrow: 0, maxHeight: '70%' },
  summary: { gap: space.gap },
});
