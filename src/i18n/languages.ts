export interface Language {
  /** Its own name for itself. */
  name: string;
  direction: 'ltr' | 'rtl';
  /** The locale for speech and formats when the phone names none for this language. */
  locale: string;
}

export const LANGUAGES = {
  en: { name: 'English', direction: 'ltr', locale: 'en-US' },
  de: { name: 'Deutsch', direction: 'ltr', locale: 'de-DE' },
  es: { name: 'Español', direction: 'ltr', locale: 'es-ES' },
  fr: { name: 'Français', direction: 'ltr', locale: 'fr-FR' },
  it: { name: 'Italiano', direction: 'ltr', locale: 'it-IT' },
  pt: { name: 'Português', direction: 'ltr', locale: 'pt-BR' },
  tr: { name: 'Türkçe', direction: 'ltr', locale: 'tr-TR' },
  ru: { name: 'Русский', direction: 'ltr', locale: 'ru-RU' },
  ar: { name: 'العربية', direction: 'rtl', locale: 'ar-SA' },
  ja: { name: '日本語', direction: 'ltr', locale: 'ja-JP' },
  ko: { name: '한국어', direction: 'ltr', locale: 'ko-KR' },
  zh: { name: '简体中文', direction: 'ltr', locale: 'zh-CN' },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

function isSupported(code: string): code is LanguageCode {
  return Object.hasOwn(LANGUAGES, code);
}

/** The chosen language, or else the first one in the phone's list that Pinhelm speaks. */
export function chooseLanguage(setting: string, phoneLocales: readonly string[]): LanguageCode {
  return [setting, ...phoneLocales.map((tag) => tag.split('-')[0] ?? '')].find(isSupported) ?? 'en';
}
