import { chooseLanguage, LANGUAGES, type Language, type LanguageCode } from './languages';
import { createTranslator, type Translate } from './translator';

/** The app's language, with the phone's regional forms. */
export interface Locale {
  language: LanguageCode;
  direction: Language['direction'];
  /** The language with a region, such as `de-AT`, for speech. */
  speechLocale: string;
  t: Translate;
  /** With `decimals`, exactly that many; otherwise as many as the value needs, up to six. */
  formatNumber(value: number, decimals?: number): string;
  /** Hours, minutes and seconds. */
  formatTime(epochMs: number): string;
}

export function createLocale(setting: string, phoneLocales: readonly string[]): Locale {
  const language = chooseLanguage(setting, phoneLocales);
  const { direction, locale } = LANGUAGES[language];
  const regional = phoneLocales[0] ?? locale;
  const time = new Intl.DateTimeFormat(regional, { hour: 'numeric', minute: '2-digit', second: '2-digit' });
  const numberFormats: Record<string, Intl.NumberFormat> = {};
  return {
    language,
    direction,
    speechLocale: phoneLocales.find((tag) => tag.startsWith(`${language}-`)) ?? locale,
    t: createTranslator(language),
    formatNumber(value, decimals) {
      const format = (numberFormats[String(decimals)] ??= new Intl.NumberFormat(regional, {
        minimumFractionDigits: decimals ?? 0,
        maximumFractionDigits: decimals ?? 6,
        useGrouping: false,
      }));
      return format.format(value);
    },
    formatTime: (epochMs) => time.format(epochMs),
  };
}
