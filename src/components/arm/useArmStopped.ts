import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';

/** For a sheet: it covers Stop, so the arm must not play on behind it. */
export function useArmStopped(): void {
  const { runner } = useApp().runs;
  useEffect(() => runner.stop('arm'), [runner]);
}
