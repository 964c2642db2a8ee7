import { chooseLanguage, chooseSpeechLocale, LANGUAGES, type Language, type LanguageCode } from './languages';
import { createTranslator, type Translate } from './translator';

/** One entry of the phone's list of preferred languages. */
export interface PhoneLocale {
  languageTag: string;
  decimalSeparator?: string | null;
}

/** The app's language, with the phone's regional forms. */
export interface Locale extends Pick<Language, 'direction' | 'usesSystemFont'> {
  language: LanguageCode;
  /** The language with a region, such as `de-AT`, for speech. */
  speechLocale: string;
  t: Translate;
  /** With `decimals`, exactly that many; otherwise as many as the value needs, up to six. */
  formatNumber(value: number, decimals?: number): string;
  /** Hours, minutes and seconds. */
  formatTime(epochMs: number): string;
}

function numberFormatter({ languageTag, decimalSeparator }: PhoneLocale): Locale['formatNumber'] {
  const formats: Record<string, Intl.NumberFormat> = {};
  return (value, decimals) => {
    const format = (formats[String(decimals)] ??= new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: decimals ?? 0,
      maximumFractionDigits: decimals ?? 6,
      useGrouping: false,
    }));
    // A value that rounds to nothing would keep its minus sign.
    const text = format.format(Number(value.toFixed(decimals ?? 6)) === 0 ? 0 : value);
    // iOS has a number format setting of its own, which the language tag does not carry.
    return decimalSeparator === ',' || decimalSeparator === '.'
      ? text.replace(/[.,]/, decimalSeparator)
      : text;
  };
}

export function createLocale(
  setting: string,
  phoneLocales: readonly [PhoneLocale, ...PhoneLocale[]],
  catalogueOf: (language: LanguageCode) => object,
): Locale {
  const tags = phoneLocales.map(({ languageTag }) => languageTag);
  const language = chooseLanguage(setting, tags);
  const { direction, usesSystemFont }: Language = LANGUAGES[language];
  const formatNumber = numberFormatter(phoneLocales[0]);
  const time = new Intl.DateTimeFormat(tags[0], { hour: 'numeric', minute: '2-digit', second: '2-digit' });
  return {
    language,
    direction,
    usesSystemFont,
    speechLocale: chooseSpeechLocale(language, tags),
    t: createTranslator(language, catalogueOf(language), formatNumber),
    formatNumber,
    formatTime: (epochMs) => time.format(epochMs),
  };
}
