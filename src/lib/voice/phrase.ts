import * as v from 'valibot';
import type { LanguageCode } from '@/i18n/languages';
import { idSchema } from '../ids';
import { textSchema } from '../text/fields';
import { packMessage } from '../text/message';
import { commandSchema } from '../wire/command';
import { createWordReader, hasWords } from './words';

/** As many as iOS takes as hints. */
export const MAX_PHRASES = 100;
const MAX_PHRASE_LENGTH = 80;

export const phraseSchema = v.object({
  id: idSchema,
  phrase: v.pipe(textSchema(MAX_PHRASE_LENGTH), v.check(hasWords, packMessage('voice.form.noWords'))),
  command: commandSchema,
});

export type VoicePhrase = v.InferOutput<typeof phraseSchema>;

/** A phrase that can be told from each of `others` when it is heard. */
export function distinctPhraseSchema(others: readonly VoicePhrase[], language: LanguageCode) {
  const wordsOf = createWordReader(language);
  const taken = new Map(others.map(({ phrase }) => [wordsOf(phrase).join(''), phrase]));
  const twinOf = (phrase: string) => taken.get(wordsOf(phrase).join('')) ?? '';
  return v.object({
    ...phraseSchema.entries,
    phrase: v.pipe(
      phraseSchema.entries.phrase,
      v.check(
        (phrase) => !twinOf(phrase),
        ({ input }) => packMessage('voice.form.taken', { phrase: twinOf(input) }),
      ),
    ),
  });
}
