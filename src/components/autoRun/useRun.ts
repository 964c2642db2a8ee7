import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import type { RunPlan } from '@/lib/run/runner';
import type { Sequence } from '@/lib/run/sequence';

/** The first step waits for the run view: drawing it would stretch that step, with Stop not yet in reach. */
const VIEW_OPENING_MS = 250;

export function useRunningSource(): RunPlan['source'] | undefined {
  return useStore(useApp().runs, ({ run }) => (run?.end ? undefined : run?.plan.source));
}

/** Runs a sequence and opens the run view. */
export function useStartSequence(): (sequence: Sequence) => void {
  const { sequences } = useApp();
  const haptic = useHaptics();
  return (sequence) => {
    sequences.run(sequence, VIEW_OPENING_MS);
    haptic('tick');
    router.navigate('/sequence-run');
  };
}
