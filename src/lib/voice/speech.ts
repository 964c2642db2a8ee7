export type SpeechProblem =
  'permissionDenied' | 'noRecogniser' | 'unsupportedLanguage' | 'noSpeech' | 'network' | 'interrupted';

/** One way to turn speech in a language into text. */
export interface Recogniser {
  locale: string;
  /** True only where it is certain that no sound leaves the phone. */
  isOnDevice: boolean;
}

export type Hearing = { transcript: string } | { problem: SpeechProblem };

export interface SpeechListener {
  /** The microphone is open. */
  onStart(): void;
  /** Loudness, from 0 to 1. */
  onLevel(level: number): void;
  onPartial(transcript: string): void;
  /** Called once, and last. The microphone is closed. */
  onEnd(hearing: Hearing): void;
}

export interface Listening {
  /** Ends with what has been said so far. */
  finish(): void;
  /** Ends with no further call to the listener. */
  cancel(): void;
}

/** The phone's speech recognition. */
export interface Speech {
  /** The recognisers that may know this language, with one on the device first. */
  recognisersFor(locale: string): Promise<Recogniser[]>;
  /** Whether the user has refused what this recogniser needs. Shows no prompt. */
  isDenied(recogniser: Recogniser): Promise<boolean>;
  requestPermission(recogniser: Recogniser): Promise<boolean>;
  /** Hears one utterance. `hints` are the phrases to expect. */
  listen(recogniser: Recogniser, hints: string[], listener: SpeechListener): Listening;
}
