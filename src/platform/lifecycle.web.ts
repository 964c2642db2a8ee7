import type { Lifecycle } from '@/lib/services';

export const lifecycle: Lifecycle = {
  // A page's sheets are part of its one window.
  lendFocus: () => () => undefined,
  onActiveChange(listener) {
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('visibilitychange', () => listener(document.visibilityState === 'visible'), {
      signal,
    });
    window.addEventListener('focus', () => listener(true), { signal });
    window.addEventListener('blur', () => listener(false), { signal });
    window.addEventListener('pagehide', () => listener(false), { signal });
    return () => listening.abort();
  },
};
