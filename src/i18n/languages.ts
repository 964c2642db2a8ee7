export interface Language {
  /** Its own name for itself. */
  name: string;
  direction: 'ltr' | 'rtl';
  /** Inter lacks its script, and a fallback font would lose the bold. */
  usesSystemFont?: true;
  /** Regions that speech recognisers know for it. The first serves when the phone names none of them. */
  speechRegions: readonly [string, ...string[]];
}

export const LANGUAGES = {
  en: { name: 'English', direction: 'ltr', speechRegions: ['US', 'GB', 'AU', 'CA', 'IN', 'IE', 'NZ', 'ZA'] },
  de: { name: 'Deutsch', direction: 'ltr', speechRegions: ['DE', 'AT', 'CH'] },
  es: { name: 'Español', direction: 'ltr', speechRegions: ['ES', 'MX', 'US', 'CL', 'CO'] },
  fr: { name: 'Français', direction: 'ltr', speechRegions: ['FR', 'CA', 'BE', 'CH'] },
  it: { name: 'Italiano', direction: 'ltr', speechRegions: ['IT', 'CH'] },
  pt: { name: 'Português', direction: 'ltr', speechRegions: ['BR', 'PT'] },
  tr: { name: 'Türkçe', direction: 'ltr', speechRegions: ['TR'] },
  ru: { name: 'Русский', direction: 'ltr', speechRegions: ['RU'] },
  ar: { name: 'العربية', direction: 'rtl', speechRegions: ['SA'], usesSystemFont: true },
  ja: { name: '日本語', direction: 'ltr', speechRegions: ['JP'], usesSystemFont: true },
  ko: { name: '한국어', direction: 'ltr', speechRegions: ['KR'], usesSystemFont: true },
  zh: { name: '简体中文', direction: 'ltr', speechRegions: ['CN', 'TW', 'HK'], usesSystemFont: true },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

function isSupported(code: string): code is LanguageCode {
  return Object.hasOwn(LANGUAGES, code);
}

/** The chosen language, or else the first one in the phone's list that Pinhelm speaks. */
export function chooseLanguage(setting: string, phoneTags: readonly string[]): LanguageCode {
  return [setting, ...phoneTags.map((tag) => tag.split('-')[0] ?? '')].find(isSupported) ?? 'en';
}

/** Phones report tags such as `en-DE` and `zh-Hans-CN`, which no recogniser accepts as they are. */
export function chooseSpeechLocale(language: LanguageCode, phoneTags: readonly string[]): string {
  const regions: Language['speechRegions'] = LANGUAGES[language].speechRegions;
  const subtags = phoneTags.map((tag) => tag.split('-')).filter(([code]) => code === language);
  return `${language}-${subtags.flat().find((subtag) => regions.includes(subtag)) ?? regions[0]}`;
}
