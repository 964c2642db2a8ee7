import { useCallback } from 'react';
import type { HapticKind } from '@/lib/services';
import { useApp } from './useApp';

/** Plays a haptic if the user wants them. */
export function useHaptics(): (kind: HapticKind) => void {
  const { services, settings } = useApp();
  return useCallback(
    (kind) => {
      if (settings.getState().haptics) services.haptics.play(kind);
    },
    [services, settings],
  );
}
