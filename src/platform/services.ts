import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Services } from '@/lib/services';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { radio } from './radio';
import { secrets } from './secrets';
import { createSpeech } from './speech';
import { systemSettings } from './systemSettings';

export const platformServices: Services = {
  storage: AsyncStorage,
  secrets,
  radio,
  network,
  speech: createSpeech(ExpoSpeechRecognitionModule, { os: Platform.OS, locales: getLocales }),
  haptics,
  lifecycle,
  systemSettings,
};
