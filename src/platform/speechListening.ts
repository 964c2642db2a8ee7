import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import type { Hearing, Listening, Recogniser, SpeechListener, SpeechProblem } from '@/lib/voice/speech';
import { clamp } from '@/lib/numbers';
import type { SpeechEvents, SpeechModule } from './speechModule';

const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'noRecogniser',
  'language-not-supported': 'unsupportedLanguage',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  network: 'network',
};
const SILENCE: Hearing = { problem: 'noSpeech' };
const LOUDEST = 10;
const LEVEL_INTERVAL_MS = 100;

/** Hears one utterance, and ends exactly once, whatever the module goes on to report. */
export function listenOnce(
  module: SpeechModule,
  { locale, isOnDevice }: Recogniser,
  hints: string[],
  listener: SpeechListener,
): Listening {
  const subscriptions: { remove(): void }[] = [];
  let hasStarted = false;
  let isOver = false;

  function close(hearing?: Hearing): void {
    if (isOver) return;
    isOver = true;
    for (const subscription of subscriptions) subscription.remove();
    // iOS 18 listens on after a final result.
    module.abort();
    if (hearing) listener.onEnd(hearing);
  }

  function on<Name extends keyof SpeechEvents>(name: Name, handle: SpeechEvents[Name]): void {
    subscriptions.push(module.addListener(name, handle));
  }
  // Until the start, events are the last of an earlier utterance. In a browser they outlive their listener.
  const isOpen = () => hasStarted && !isOver;

  on('start', () => {
    if (hasStarted || isOver) return;
    hasStarted = true;
    listener.onStart();
  });
  on('volumechange', ({ value }) => isOpen() && listener.onLevel(clamp(value / LOUDEST, 0, 1)));
  on('result', ({ isFinal, results }) => {
    if (!isOpen()) return;
    const transcript = results[0]?.transcript.trim() ?? '';
    if (isFinal) close(transcript ? { transcript } : SILENCE);
    else listener.onPartial(transcript);
  });
  on('error', ({ error }) => {
    if (hasStarted || error !== 'aborted') close({ problem: PROBLEMS[error] ?? 'interrupted' });
  });
  on('end', () => isOpen() && close(SILENCE));

  module.start({
    lang: locale,
    requiresOnDeviceRecognition: isOnDevice,
    contextualStrings: hints,
    interimResults: true,
    // A second guess could be the opposite command.
    maxAlternatives: 1,
    // Both tune the recogniser for a few words, where the default expects dictation.
    iosTaskHint: 'confirmation',
    androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  });
  return { finish: () => module.stop(), cancel: () => close() };
}
