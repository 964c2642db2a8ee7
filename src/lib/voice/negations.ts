import type { LanguageCode } from '@/i18n/languages';

/**
 * The usual words that turn an order round. Some have a second meaning, such as French "pas" for a step,
 * which costs the speaker another try. A negation that changes the verb, as in Turkish, never matches anyway.
 */
export const NEGATIONS: Record<LanguageCode, string> = {
  en: "not never don't doesn't didn't cannot can't won't shouldn't mustn't",
  de: 'nicht nie niemals kein keine keinen keinesfalls',
  es: 'no ni nunca jamás',
  fr: 'ne pas jamais',
  it: 'non mai',
  pt: 'não nem nunca jamais',
  tr: 'değil sakın asla yapma etme',
  ru: 'не нельзя никогда',
  ar: 'لا ولا لن لم ليس',
  ja: 'ない なくて ません せず るな だめ 禁止',
  ko: '안 못 마 마라 마세요 말고 말아 하지마 하지마세요 안돼',
  zh: '不 别 勿 禁止',
};
