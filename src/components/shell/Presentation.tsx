import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { Direction } from '@/components/ui/Direction';
import { LocaleContext } from '@/hooks/useLocale';
import { SchemeContext } from '@/hooks/useTheme';
import { loadCatalogue } from '@/i18n/catalogue';
import { createLocale } from '@/i18n/locale';
import type { Settings } from '@/store/settings';
import { PALETTES } from '@/theme/theme';

type PresentationProps = Partial<Pick<Settings, 'theme' | 'language'>>;

/** Gives its children a theme and a language. Both follow the phone, and neither remounts anything. */
export function Presentation({
  theme = 'system',
  language = 'system',
  children,
}: PropsWithChildren<PresentationProps>) {
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? phoneScheme : theme;
  const phoneLocales = useLocales();
  const locale = useMemo(() => createLocale(language, phoneLocales, loadCatalogue), [language, phoneLocales]);
  const backgroundColor = PALETTES[scheme].page;
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);
  useEffect(() => {
    // A browser picks Japanese or Chinese letter forms, and a screen reader's voice, by this.
    if (Platform.OS === 'web') document.documentElement.lang = locale.language;
  }, [locale.language]);

  return (
    <SchemeContext value={scheme}>
      <LocaleContext value={locale}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Direction direction={locale.direction} style={{ flex: 1, overflow: 'hidden', backgroundColor }}>
          {children}
        </Direction>
      </LocaleContext>
    </SchemeContext>
  );
}
