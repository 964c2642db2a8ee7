import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural';
import type { TextParams } from '@/lib/text/message';
import type { TextKey } from './keys';
import { LANGUAGES, type LanguageCode } from './languages';

export type Translate = (key: TextKey, params?: TextParams) => string;

const PLURAL_RULES: Record<LanguageCode, (count: number) => string> = pluralRules;

/** Keeps a name or command in its own direction, so that `V:-5` reads the same in an Arabic sentence. */
const isolate = (text: string) => `\u2068${text}\u2069`;

export function createTranslator(
  language: LanguageCode,
  catalogue: object,
  formatNumber: (value: number) => string,
): Translate {
  const i18n = new I18n({ [language]: catalogue }, { locale: language });
  i18n.pluralization.register(language, (_, count) => [PLURAL_RULES[language](count)]);
  // In one pass: the library's own would look for placeholders again inside what a user typed.
  i18n.interpolate = (_, sentence, { params }) =>
    sentence.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) => {
      const value = (params as TextParams | undefined)?.[name] ?? placeholder;
      const text = typeof value === 'number' ? formatNumber(value) : value;
      return LANGUAGES[language].direction === 'rtl' ? isolate(text) : text;
    });

  const fixedTexts: Partial<Record<TextKey, string>> = {};
  return (key, params) =>
    params ? i18n.t(key, { count: Number(params.count), params }) : (fixedTexts[key] ??= i18n.t<string>(key));
}
