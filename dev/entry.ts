import { getLocales } from 'expo-localization';
import { startApp } from '@/start';
import type { SettingsPage } from '@/lib/services';
import { platformServices } from '@/platform/services';
import { createSpeech } from '@/platform/speech';
import { FakeBleManager } from './ble/fakeBleManager';
import { createEsp32, createHm10 } from './ble/fakePeripheral';
import { demoSketch } from './boards/sketch';
import { FakeSpeechModule } from './speech/fakeSpeechModule';
import { offerTypedSpeech } from './speech/typedSpeech';

const hm10 = createHm10(demoSketch('HM-10'));
const esp32 = createEsp32(demoSketch('ESP32'));
const ble = new FakeBleManager([hm10, esp32]);
const speech = new FakeSpeechModule();
offerTypedSpeech(speech);
const openedSettings: SettingsPage[] = [];

// For browser tests, and for trying faults from the console: standIns.hm10.powerOff()
Object.assign(globalThis, { standIns: { ble, hm10, esp32, speech, openedSettings } });

startApp({
  ...platformServices,
  radio: { open: async () => ble },
  speech: createSpeech(speech, { os: 'android', locales: getLocales }),
  systemSettings: { ...platformServices.systemSettings, open: (page) => openedSettings.push(page) },
});
