import { AppState, Platform } from 'react-native';
import type { Lifecycle } from '@/lib/services';

export const lifecycle: Lifecycle = {
  onActiveChange(listener) {
    const subscriptions = [AppState.addEventListener('change', (state) => listener(state === 'active'))];
    // Android stays `active` under its notification shade, and only loses focus.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => listener(false)),
        AppState.addEventListener('focus', () => listener(true)),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
