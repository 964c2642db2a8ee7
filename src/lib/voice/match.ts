import type { LanguageCode } from '@/i18n/languages';
import { NEGATIONS } from './negations';
import type { VoicePhrase } from './phrase';
import { createWordReader } from './words';

export type Match =
  | { kind: 'matched'; phrase: VoicePhrase }
  | { kind: 'noMatch' }
  /** One phrase for each command that was asked for, in the order heard. */
  | { kind: 'conflict'; phrases: VoicePhrase[] };

/** A phrase found in a transcript, from one word up to but without another. */
interface Find {
  phrase: VoicePhrase;
  from: number;
  to: number;
  length: number;
}

/** Where finds share a word, only the longest counts. An exact match covers every word, so it always wins. */
function keepLongest(finds: Find[]): Find[] {
  const claimedBy: number[] = [];
  const kept: Find[] = [];
  for (const find of finds.sort((a, b) => b.length - a.length)) {
    if (claimedBy.slice(find.from, find.to).some((length) => length > find.length)) continue;
    for (let word = find.from; word < find.to; word += 1) claimedBy[word] = find.length;
    kept.push(find);
  }
  return kept.sort((a, b) => a.from - b.from);
}

/** A negation that is part of a phrase, as in "don't move", turns nothing round. */
function isNegated(words: string[], negations: string[][], finds: Find[]): boolean {
  return negations.some((negation) =>
    words.some(
      (_, start) =>
        negation.every((word, offset) => word === words[start + offset]) &&
        !finds.some(({ from, to }) => from <= start && start + negation.length <= to),
    ),
  );
}

/**
 * Reads the phrases once, so that matching takes the same time however many there are. A negated utterance
 * matches only a phrase that sends one of `stopLines`: "not that way, stop!" has to stop.
 */
export function createMatcher(
  phrases: readonly VoicePhrase[],
  language: LanguageCode,
  stopLines: readonly string[] = [],
) {
  const wordsOf = createWordReader(language);
  const negations = NEGATIONS[language].split(' ').map(wordsOf);
  const bySpelling = new Map<string, VoicePhrase[]>();
  let longest = 0;
  for (const phrase of phrases) {
    const spelling = wordsOf(phrase.phrase).join('');
    bySpelling.set(spelling, [...(bySpelling.get(spelling) ?? []), phrase]);
    longest = Math.max(longest, spelling.length);
  }

  function findAll(words: string[]): Find[] {
    const finds: Find[] = [];
    for (let from = 0; from < words.length; from += 1) {
      let spelling = '';
      for (let to = from + 1; to <= words.length && spelling.length < longest; to += 1) {
        spelling += words[to - 1];
        for (const phrase of bySpelling.get(spelling) ?? [])
          finds.push({ phrase, from, to, length: spelling.length });
      }
    }
    return finds;
  }

  return function match(transcript: string): Match {
    const words = wordsOf(transcript);
    let finds = keepLongest(findAll(words));
    if (isNegated(words, negations, finds))
      finds = finds.filter(({ phrase }) => stopLines.includes(phrase.command));
    const heard = [...new Map(finds.map(({ phrase }) => [phrase.command, phrase])).values()];
    if (heard.length > 1) return { kind: 'conflict', phrases: heard };
    return heard[0] ? { kind: 'matched', phrase: heard[0] } : { kind: 'noMatch' };
  };
}
