import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import type { RunPlan } from '@/lib/run/runner';
import type { Sequence } from '@/lib/run/sequence';

export function useRunningSource(): RunPlan['source'] | undefined {
  return useStore(useApp().runs, ({ run }) => (run?.end ? undefined : run?.plan.source));
}

/** Runs a sequence and opens the run view. */
export function useStartSequence(): (sequence: Sequence) => void {
  const { sequences } = useApp();
  const haptic = useHaptics();
  return (sequence) => {
    sequences.run(sequence);
    haptic('tick');
    router.navigate('/sequence-run');
  };
}
