import type {
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionNativeEventMap,
} from 'expo-speech-recognition';

export type SpeechEvents = {
  [Name in keyof ExpoSpeechRecognitionNativeEventMap]: (
    event: ExpoSpeechRecognitionNativeEventMap[Name],
  ) => void;
};

type PermissionCall = `${'get' | 'request'}${'' | 'Microphone'}PermissionsAsync`;
type RecognitionCall = 'start' | 'stop' | 'abort';
type SupportCall = 'isRecognitionAvailable' | 'supportsOnDeviceRecognition' | 'getSupportedLocales';

/** The part of expo-speech-recognition's module that Pinhelm uses. */
export interface SpeechModule extends Pick<
  typeof ExpoSpeechRecognitionModule,
  PermissionCall | RecognitionCall | SupportCall
> {
  addListener<Name extends keyof SpeechEvents>(name: Name, listener: SpeechEvents[Name]): { remove(): void };
}
