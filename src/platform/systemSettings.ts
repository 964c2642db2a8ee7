import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { SystemSettings } from '@/lib/services';

const ANDROID_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const systemSettings: SystemSettings = {
  promptsForLocalNetwork: Platform.OS === 'ios',
  open(page) {
    // iOS lets an app open only its own page.
    if (Platform.OS === 'android' && page !== 'app') void Linking.sendIntent(ANDROID_PAGES[page]);
    else void Linking.openSettings();
  },
};
