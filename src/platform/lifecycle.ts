import { AppState, Platform } from 'react-native';
import type { Lifecycle } from '@/lib/services';

let ownWindows = 0;

export const lifecycle: Lifecycle = {
  lendFocus() {
    ownWindows += 1;
    return () => void (ownWindows -= 1);
  },
  onActiveChange(listener) {
    const subscriptions = [AppState.addEventListener('change', (state) => listener(state === 'active'))];
    // Android stays `active` under its notification shade, and only loses focus.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => ownWindows === 0 && listener(false)),
        AppState.addEventListener('focus', () => listener(true)),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
