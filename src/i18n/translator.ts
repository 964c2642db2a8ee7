import { I18n } from 'i18n-js';
import type { TextParams } from '@/lib/text/message';
import type { TextKey } from './keys';
import type { LanguageCode } from './languages';

export type Translate = (key: TextKey, params?: TextParams) => string;

const files = require.context('./locales', true, /\.json$/);

/** Only the language in use is ever parsed. */
function loadTexts(language: LanguageCode): Record<string, unknown> {
  const folder = `./${language}/`;
  const paths = files.keys().filter((path) => path.startsWith(folder));
  return Object.fromEntries(paths.map((path) => [path.slice(folder.length, -'.json'.length), files(path)]));
}

export function createTranslator(language: LanguageCode): Translate {
  const texts = { en: loadTexts('en'), [language]: loadTexts(language) };
  const i18n = new I18n(texts, { locale: language, enableFallback: true });
  return (key, params) => i18n.t(key, params);
}
