import type { Locale } from 'expo-localization';
import type { Recogniser, Speech } from '@/lib/voice/speech';
import { closestLocale, plainLocale } from '@/lib/voice/speechLocale';
import { listenOnce } from './speechListening';
import type { SpeechModule } from './speechModule';

interface Phone {
  os: string;
  locales(): Pick<Locale, 'languageTag' | 'languageCode' | 'regionCode'>[];
}

const NONE_INSTALLED = { installedLocales: [] };

/** Speech recognition on expo-speech-recognition's module. */
export function createSpeech(module: SpeechModule, phone: Phone): Speech {
  /**
   * iOS calls every locale installed, reports on-device support for the phone's own locale alone, and for one
   * without support silently uses Apple's servers. So only the phone's own counts, and only while its language
   * and region settings agree on which that is. Android lists none before 13, where offline is a mere wish.
   */
  function certainlyOnDevice(installed: string[]): string[] {
    if (!module.supportsOnDeviceRecognition()) return [];
    if (phone.os !== 'ios') return installed;
    const [own] = phone.locales();
    if (!own) return [];
    const settings = [plainLocale(own.languageTag), `${own.languageCode}-${own.regionCode}`];
    return installed.filter((locale) => settings.every((setting) => setting === locale));
  }

  return {
    async recognisersFor(wanted) {
      const { installedLocales } = await module.getSupportedLocales({}).catch(() => NONE_INSTALLED);
      const recognisers: Recogniser[] = [];
      const onDevice = closestLocale(wanted, certainlyOnDevice(installedLocales));
      if (onDevice) recognisers.push({ locale: onDevice, isOnDevice: true });
      if (module.isRecognitionAvailable()) recognisers.push({ locale: wanted, isOnDevice: false });
      return recognisers;
    },

    isDenied({ isOnDevice }) {
      const asking = isOnDevice ? module.getMicrophonePermissionsAsync() : module.getPermissionsAsync();
      return asking.then(
        ({ status }) => status === 'denied',
        () => false,
      );
    },

    // iOS's second permission is for Apple's servers, so it is not asked for where they are not used.
    requestPermission({ isOnDevice }) {
      const asking = isOnDevice
        ? module.requestMicrophonePermissionsAsync()
        : module.requestPermissionsAsync();
      return asking.then(
        ({ granted }) => granted,
        () => false,
      );
    },

    listen: (recogniser, hints, listener) => listenOnce(module, recogniser, hints, listener),
  };
}
