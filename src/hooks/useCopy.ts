import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useApp } from './useApp';

/** Copies text, and says whether that worked. */
export function useCopy(): (text: string) => void {
  const { notices } = useApp();
  return useCallback(
    (text) => {
      void setStringAsync(text)
        .catch(() => false)
        .then((copied) =>
          notices.show(
            copied ? { tone: 'success', key: 'common.copied' } : { tone: 'danger', key: 'common.copyFailed' },
          ),
        );
    },
    [notices],
  );
}
