import type { PermissionResponse } from 'expo';
import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { createNanoEvents } from 'nanoevents';
import { LANGUAGES } from '@/i18n/languages';
import type { SpeechEvents, SpeechModule } from '@/platform/speechModule';

type Permission = `${PermissionResponse['status']}`;

/** expo-speech-recognition's module, with `hear`, `say` and `fail` in the place of a microphone. */
export class FakeSpeechModule implements SpeechModule {
  permission: Permission = 'undetermined';
  /** What the user answers when the system asks. */
  promptAnswer: Permission = 'granted';
  hasService = true;
  locales = Object.entries(LANGUAGES).map(([code, { speechRegions }]) => `${code}-${speechRegions[0]}`);
  installedLocales = this.locales;
  /** The options of every start. */
  readonly starts: ExpoSpeechRecognitionOptions[] = [];
  isListening = false;

  private partial = '';
  private readonly events = createNanoEvents<SpeechEvents>();

  /** A partial result. */
  hear(transcript: string): void {
    this.partial = transcript;
    this.emit('volumechange', { value: 2 + Math.random() * 8 });
    this.emitResult(transcript, false);
  }

  /** A final result, or several as iOS 18 gives, and the end. */
  say(...transcripts: string[]): void {
    for (const transcript of transcripts) this.emitResult(transcript, true);
    this.end();
  }

  fail(error: ExpoSpeechRecognitionErrorCode): void {
    this.emit('error', { error, message: error });
    this.end();
  }

  start(options: ExpoSpeechRecognitionOptions): void {
    this.starts.push(options);
    const known = options.requiresOnDeviceRecognition ? this.installedLocales : this.locales;
    if (this.permission !== 'granted') return this.fail('not-allowed');
    if (!known.some((locale) => options.lang?.startsWith(locale.slice(0, 2))))
      return this.fail('language-not-supported');
    this.partial = '';
    this.isListening = true;
    this.emit('start', null);
  }

  stop = () => (this.partial ? this.say(this.partial) : this.fail('no-speech'));
  abort = () => this.fail('aborted');
  isRecognitionAvailable = () => this.hasService;
  supportsOnDeviceRecognition = () => this.installedLocales.length > 0;
  getSupportedLocales = async () => ({ locales: this.locales, installedLocales: this.installedLocales });

  getMicrophonePermissionsAsync = async () => this.permissionResponse();
  getPermissionsAsync = this.getMicrophonePermissionsAsync;
  requestMicrophonePermissionsAsync = async () => {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permissionResponse();
  };
  requestPermissionsAsync = this.requestMicrophonePermissionsAsync;

  addListener<Name extends keyof SpeechEvents>(name: Name, listener: SpeechEvents[Name]) {
    return { remove: this.events.on(name, listener) };
  }

  private permissionResponse(): PermissionResponse {
    const status = this.permission as PermissionResponse['status'];
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
  }

  private emitResult(transcript: string, isFinal: boolean): void {
    this.emit('result', { isFinal, results: [{ transcript, confidence: 1, segments: [] }] });
  }

  private end(): void {
    this.isListening = false;
    this.emit('end', null);
  }

  /** A native event never arrives within the call that caused it. */
  private emit<Name extends keyof SpeechEvents>(name: Name, ...event: Parameters<SpeechEvents[Name]>): void {
    void Promise.resolve().then(() => this.events.emit(name, ...event));
  }
}
