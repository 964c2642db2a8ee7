import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { KeepAwake } from '@/components/controls/KeepAwake';
import { StopButton } from '@/components/controls/StopButton';
import { Card, CardHeader } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { space } from '@/theme/theme';

const ROUTES = { arm: '/arm', autoRun: '/sequence-run' } as const;

/** What is running, the way to it, and Stop. It keeps the screen on, since locking it would end the run. */
export function RunningBanner() {
  const t = useT();
  const { runs } = useApp();
  const plan = useStore(runs, ({ run }) => (run?.end ? undefined : run?.plan));
  if (!plan) return null;
  const { source, name = t(`${source}.title`) } = plan;
  return (
    <Card testID="running-banner" selected style={styles.card}>
      <KeepAwake />
      <Touchable onPress={() => router.navigate(ROUTES[source])} style={styles.way}>
        <CardHeader icon={icons[source]} title={name} subtitle={t('autoRun.running')} />
      </Touchable>
      <StopButton onPress={() => runs.runner.halt()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, paddingEnd: space.sm },
  way: { flex: 1 },
});
