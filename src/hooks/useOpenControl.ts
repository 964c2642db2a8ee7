import { router } from 'expo-router';
import { useCallback } from 'react';
import type { ReadyControl } from '@/lib/controls/readyControls';
import { useApp } from './useApp';

/** Opens a control, by way of Devices when no board is connected or on its way. */
export function useOpenControl(): (control: ReadyControl) => void {
  const { link } = useApp();
  return useCallback(
    (control) => {
      const { state } = link.status;
      if (state === 'idle' || state === 'failed')
        router.navigate({ pathname: '/devices', params: { next: control } });
      else router.navigate(`/${control}`);
    },
    [link],
  );
}
