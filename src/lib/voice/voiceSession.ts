import type { LanguageCode } from '@/i18n/languages';
import type { Outcome } from '../link/link';
import { createMatcher, type Match } from './match';
import type { VoicePhrase } from './phrase';
import type { Listening, Recogniser, Speech, SpeechProblem } from './speech';

/** The microphone closes after this long, even if the recogniser would listen on. */
export const MAX_LISTEN_MS = 15_000;
/** How a recogniser on the device fails when it turns out to need the maker's service after all. */
const UNUSABLE: readonly SpeechProblem[] = [
  'noRecogniser',
  'unsupportedLanguage',
  'network',
  'permissionDenied',
];

export interface VoiceState {
  phase: 'idle' | 'askingConsent' | 'starting' | 'listening' | 'finishing';
  transcript: string;
  level: number;
  /** The one that the next utterance goes to. */
  recogniser?: Recogniser;
  problem?: SpeechProblem;
  match?: Match;
  /** What became of the matched command. */
  outcome?: Outcome;
}

export const AT_REST: VoiceState = {
  phase: 'idle',
  transcript: '',
  level: 0,
  problem: undefined,
  match: undefined,
  outcome: undefined,
};

/** Whether tapping the microphone again is of no use until the user has mended something. */
export function isBlocking(problem: SpeechProblem | undefined): boolean {
  return problem === 'permissionDenied' || problem === 'noRecogniser';
}

interface SpokenLanguage {
  language: LanguageCode;
  speechLocale: string;
}

interface VoiceSessionHooks {
  phrases(): readonly VoicePhrase[];
  stopLines(): readonly string[];
  /** Whether the user has agreed that speech may leave the phone. */
  hasConsent(): boolean;
  send(command: string): Promise<Outcome>;
  show(changes: Partial<VoiceState>): void;
}

/** Takes one utterance at a time from the microphone to at most one command. */
export class VoiceSession {
  /** Rises whenever what went before no longer counts. */
  private turn = 0;
  private phase = AT_REST.phase;
  private listening?: Listening;
  private timer?: ReturnType<typeof setTimeout>;
  private isActive = true;
  private readonly failedOnDevice = new Set<string>();

  constructor(
    private readonly speech: Speech,
    private readonly hooks: VoiceSessionHooks,
  ) {}

  /** Finds out whether the microphone can be used, with no prompt. */
  async check({ speechLocale }: SpokenLanguage): Promise<void> {
    if (this.phase !== 'idle') return;
    // The user may have installed the language since.
    this.failedOnDevice.clear();
    const { turn } = this;
    const recogniser = await this.choose(speechLocale);
    const isDenied = recogniser && (await this.speech.isDenied(recogniser));
    const denial = isDenied ? 'permissionDenied' : undefined;
    if (turn === this.turn) this.show({ recogniser, problem: recogniser ? denial : 'noRecogniser' });
  }

  async start(spoken: SpokenLanguage): Promise<void> {
    this.reset({ phase: 'starting' });
    const { turn } = this;
    const recogniser = await this.choose(spoken.speechLocale);
    if (turn !== this.turn) return;
    this.show({ recogniser });
    if (!recogniser) return this.reset({ problem: 'noRecogniser' });
    if (!recogniser.isOnDevice && !this.hooks.hasConsent()) return this.show({ phase: 'askingConsent' });
    const isGranted = await this.speech.requestPermission(recogniser);
    if (turn !== this.turn) return;
    if (isGranted) this.listen(recogniser, spoken);
    else this.reset({ problem: 'permissionDenied' });
  }

  /** Acts on what has been said so far. Before the microphone is open, or a second time, it gives up. */
  finish(): void {
    if (this.phase !== 'listening') return this.reset();
    this.show({ phase: 'finishing', level: 0 });
    this.listening?.finish();
  }

  /** Gives up on an utterance that is under way. What an earlier one led to stays. */
  cancel(): void {
    if (this.phase !== 'idle') this.reset();
  }

  /** Closes the microphone, and forgets what it heard. */
  reset(state?: Partial<VoiceState>): void {
    this.turn += 1;
    clearTimeout(this.timer);
    this.listening?.cancel();
    this.listening = undefined;
    this.show({ ...AT_REST, ...state });
  }

  /** A permission prompt makes the app inactive too, so a start that is under way goes on. */
  setActive(isActive: boolean): void {
    this.isActive = isActive;
    if (!isActive && (this.phase === 'listening' || this.phase === 'finishing')) this.reset();
  }

  private async choose(speechLocale: string): Promise<Recogniser | undefined> {
    const recognisers = await this.speech.recognisersFor(speechLocale);
    return recognisers.find(({ isOnDevice, locale }) => !isOnDevice || !this.failedOnDevice.has(locale));
  }

  private listen(recogniser: Recogniser, spoken: SpokenLanguage): void {
    const phrases = this.hooks.phrases();
    const match = createMatcher(phrases, spoken.language, this.hooks.stopLines());
    const hints = phrases.map(({ phrase }) => phrase);
    this.listening = this.speech.listen(recogniser, hints, {
      onStart: () => {
        this.timer = setTimeout(() => this.finish(), MAX_LISTEN_MS);
        this.show({ phase: 'listening' });
      },
      onLevel: (level) => this.show({ level }),
      onPartial: (transcript) => this.show({ transcript }),
      onEnd: (hearing) => {
        if ('transcript' in hearing) return void this.obey(hearing.transcript, match(hearing.transcript));
        if (!recogniser.isOnDevice || !UNUSABLE.includes(hearing.problem)) return this.reset(hearing);
        this.failedOnDevice.add(recogniser.locale);
        void this.start(spoken);
      },
    });
  }

  private async obey(transcript: string, match: Match): Promise<void> {
    if (!this.isActive) return this.reset();
    const sending = match.kind === 'matched' ? this.hooks.send(match.phrase.command) : undefined;
    this.reset({ transcript, match });
    const { turn } = this;
    const outcome = await sending;
    if (turn === this.turn) this.show({ outcome });
  }

  private show(changes: Partial<VoiceState>): void {
    this.phase = changes.phase ?? this.phase;
    this.hooks.show(changes);
  }
}
