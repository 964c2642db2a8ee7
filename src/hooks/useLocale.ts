import { createContext, use } from 'react';
import type { Locale } from '@/i18n/locale';
import type { Translate } from '@/i18n/translator';

export const LocaleContext = createContext<Locale | undefined>(undefined);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale needs a Presentation above it.');
  return locale;
}

export function useT(): Translate {
  return useLocale().t;
}
